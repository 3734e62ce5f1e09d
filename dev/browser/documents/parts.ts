import type {DocumentParts} from '@plumbline/app/src/native/documents/parts';
import {chooseFiles} from './chooseFiles';

function download(name: string, content: Blob): Promise<void> {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), {href, download: name}).click();
  URL.revokeObjectURL(href);
  return Promise.resolve();
}

/** A download stands in for the share sheet. */
export const browserDocumentParts: DocumentParts = {
  shareFile: ({name, mimeType, bytes}) =>
    download(name, new Blob([new Uint8Array(bytes)], {type: mimeType})),
  shareText: text => download('shared.txt', new Blob([text], {type: 'text/plain'})),
  pickDocument: async mimeTypes => {
    const [file] = await chooseFiles(mimeTypes.join());
    if (!file) return null;
    const read = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
    return {name: file.name, size: file.size, read};
  },
};
