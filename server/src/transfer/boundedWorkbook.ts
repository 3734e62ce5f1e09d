import {Refusal} from '@plumbline/core';
import {Unzip, UnzipInflate, zipSync} from 'fflate';

const MAX_UNPACKED_BYTES = 64 * 1024 * 1024;
const MAX_PARTS = 1000;
const MAX_GRID_CELLS = 10_000_000;
const MAX_EXCEL_ROW = 1_048_576;
/** Small enough that one step cannot unpack to much more than 16 MB. */
const STEP_BYTES = 16 * 1024;

function unpack(file: Buffer): Map<string, Buffer> {
  const parts = new Map<string, Buffer>();
  let size = 0;
  const unzip = new Unzip(part => {
    const chunks: Uint8Array[] = [];
    part.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      size += chunk.length;
      if (size > MAX_UNPACKED_BYTES || parts.size > MAX_PARTS) throw new Refusal('too_large');
      chunks.push(chunk);
      if (isLast) parts.set(part.name, Buffer.concat(chunks));
    };
    part.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < file.length; at += STEP_BYTES)
    unzip.push(file.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= file.length);
  return parts;
}

function checkGrid(sheetXml: string): void {
  let [rows, columns] = [1, 1];
  for (const [, , address = ''] of sheetXml.matchAll(/\br\s*=\s*(["'])([^"']*)/g)) {
    if (address.endsWith('/relationships')) continue;
    const [, letters = '', row = Infinity] = /^([A-Z]{0,3})(\d+)$/.exec(address) ?? [];
    rows = Math.max(rows, Number(row));
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  if (rows > MAX_EXCEL_ROW || rows * columns > MAX_GRID_CELLS) throw new Refusal('too_large');
}

/**
 * A workbook that is safe to read. The reader unpacks without limit and fills in every cell up to
 * the furthest one, so a file of a few kilobytes could otherwise use up the server's memory.
 */
export function boundedWorkbook(file: Buffer): {workbook: Buffer; sheetCount: number} {
  const parts = unpack(file);
  const sheets = [...parts.values()].filter(part => part.includes('sheetData'));
  for (const sheet of sheets) checkGrid(sheet.toString('latin1'));
  // Packed again, so that the reader sees exactly the parts that were checked.
  return {
    workbook: Buffer.from(zipSync(Object.fromEntries(parts), {level: 0})),
    sheetCount: sheets.length,
  };
}
