import {EXPORT_TABLES, type Bundle} from '@plumbline/core';
import {Zip, ZipPassThrough} from 'fflate';
import {csvText} from './csv';
import {exportRows, type ExportRequest} from './exportTables';

type Content = Iterable<string> | AsyncIterable<string | Uint8Array>;

/** One client's ZIP: every record as JSON, the tables as CSV, and each photo and clip under its `storagePath`. */
export async function* wholeRecord(
  bundle: Bundle,
  tables: ExportRequest,
  openFile: (storagePath: string) => Promise<Content>,
): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  async function* entry(name: string, content: Content): AsyncGenerator<Uint8Array> {
    const file = new ZipPassThrough(name);
    zip.add(file);
    for await (const piece of content) {
      file.push(Buffer.from(piece));
      yield* ready.splice(0);
    }
    file.push(new Uint8Array(), true);
  }

  yield* entry('record.json', [JSON.stringify(bundle, null, 2)]);
  for (const table of EXPORT_TABLES)
    yield* entry(`${table}.csv`, csvText(exportRows(table, tables)));
  for (const {storagePath} of bundle.media.filter(({uploaded}) => uploaded))
    yield* entry(`media/${storagePath}`, await openFile(storagePath));
  zip.end();
  yield* ready;
}
