import {statsSchema, type Stats, type StatsQuery} from '@plumbline/core';
import type {Http} from '../http';

export function fetchStats(http: Http, query: StatsQuery): Promise<Stats> {
  return http.request({path: '/stats', query}, statsSchema);
}
