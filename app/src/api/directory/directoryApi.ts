import {directoryPageSchema, type DirectoryFilter, type DirectoryPage} from '@plumbline/core';
import type {Http} from '../http';

export function fetchDirectoryPage(
  http: Http,
  filter: DirectoryFilter,
  cursor: string | undefined,
): Promise<DirectoryPage> {
  return http.request({path: '/clients', query: {...filter, cursor}}, directoryPageSchema);
}
