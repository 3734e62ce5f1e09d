import {open, type FileHandle} from 'node:fs/promises';
import {Refusal} from '@plumbline/core';

/** Far more than a camera writes, and few enough to read in a moment. */
const MAX_BOXES = 2000;
/** Where Android and iOS note the place of a recording. */
const METADATA_BOXES = ['udta', 'meta'];

interface Box {
  type: string;
  start: number;
  contentStart: number;
  end: number;
}

const damaged = (): Refusal => new Refusal('invalid', {file: 'damaged'});

/** Zeros stand for whatever lies past the end. */
async function bytesAt(file: FileHandle, position: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), 0, length, position)).buffer;
}

/** The boxes that tile a stretch of an MP4 or QuickTime file. */
async function boxesIn(file: FileHandle, from: number, to: number): Promise<Box[]> {
  const boxes: Box[] = [];
  for (let start = from; start + 8 <= to;) {
    const header = await bytesAt(file, start, 16);
    const stated = header.readUInt32BE();
    // A size of 1 is followed by a 64-bit one, and 0 means "the rest".
    const end =
      stated === 0 ? to : start + (stated === 1 ? Number(header.readBigUInt64BE(8)) : stated);
    const contentStart = start + (stated === 1 ? 16 : 8);
    if (end < contentStart || end > to || boxes.length === MAX_BOXES) throw damaged();
    boxes.push({type: header.toString('latin1', 4, 8), start, contentStart, end});
    start = end;
  }
  return boxes;
}

async function cleanMp4(file: FileHandle, size: number): Promise<void> {
  const boxes = await boxesIn(file, 0, size);
  const index = boxes.find(({type}) => type === 'moov');
  if (!index || !boxes.some(({type}) => type === 'mdat')) throw damaged();
  const inIndex = await boxesIn(file, index.contentStart, index.end);
  for (const {type, start, contentStart, end} of [...boxes, ...inIndex]) {
    if (!METADATA_BOXES.includes(type)) continue;
    // Blanked in place, because the index finds the frames by their offsets.
    await file.write('free', start + 4);
    await file.write(Buffer.alloc(end - contentStart), 0, end - contentStart, contentStart);
  }
}

/** Where the WebM element that starts here ends. Null if it was streamed and does not say. */
async function elementEnd(file: FileHandle, start: number): Promise<number | null> {
  const field = await bytesAt(file, start + 4, 8);
  const length = Math.clz32(field.readUInt8()) - 23;
  if (length > 8) throw damaged();
  const allOnes = (1n << BigInt(7 * length)) - 1n;
  const size = (field.readBigUInt64BE() >> BigInt(64 - 8 * length)) & allOnes;
  return size === allOnes ? null : start + 4 + length + Number(size);
}

async function checkWebm(file: FileHandle, size: number): Promise<void> {
  const headerEnd = await elementEnd(file, 0);
  if (headerEnd === null || headerEnd >= size) throw damaged();
  if (((await elementEnd(file, headerEnd)) ?? size) > size) throw damaged();
}

/** Refuses a clip that is shorter than it says it is, and blanks its location. The frames stay as they are. */
export async function cleanClip(path: string, extension: string): Promise<void> {
  const file = await open(path, 'r+');
  try {
    await (extension === 'webm' ? checkWebm : cleanMp4)(file, (await file.stat()).size);
  } finally {
    await file.close();
  }
}
