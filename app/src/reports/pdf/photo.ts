import {mergeUint8Arrays, type PDFDocument, type PDFImage} from '@cantoo/pdf-lib';
import type {Matrix} from './canvas';

export interface Photo {
  image: PDFImage;
  /** Turns the unit square so that the picture stands upright. */
  upright: Matrix;
}

const AS_STORED: Matrix = [1, 0, 0, 1, 0, 0];
const BY_EXIF_ORIENTATION: Record<number, Matrix> = {
  2: [-1, 0, 0, 1, 1, 0],
  3: [-1, 0, 0, -1, 1, 1],
  4: [1, 0, 0, -1, 0, 1],
  5: [0, 1, 1, 0, 0, 0],
  6: [0, 1, -1, 0, 1, 0],
  7: [0, -1, -1, 0, 1, 1],
  8: [0, -1, 1, 0, 0, 1],
};

const [START_OF_IMAGE, START_OF_SCAN] = [0xffd8, 0xffda];
/** EXIF and XMP, IPTC, and comments. */
const METADATA_SEGMENTS = [0xffe1, 0xffed, 0xfffe];
const [EXIF, LITTLE_ENDIAN, ORIENTATION_TAG] = [0x45786966, 0x4949, 0x0112];

function orientationAt(jpeg: DataView, tiff: number): number {
  const little = jpeg.getUint16(tiff) === LITTLE_ENDIAN;
  const directory = tiff + jpeg.getUint32(tiff + 4, little);
  for (let index = 0; index < jpeg.getUint16(directory, little); index++) {
    const entry = directory + 2 + index * 12;
    if (jpeg.getUint16(entry, little) === ORIENTATION_TAG) return jpeg.getUint16(entry + 8, little);
  }
  return 1;
}

/** A PDF holds a JPEG byte for byte, so it would pass on the location and yet ignore the orientation. */
function withoutMetadata(
  bytes: Uint8Array,
  jpeg: DataView,
): {bare: Uint8Array; orientation: number} {
  const kept = [bytes.subarray(0, 2)];
  let [start, orientation] = [2, 1];
  while (jpeg.getUint16(start) !== START_OF_SCAN) {
    const end = start + 2 + jpeg.getUint16(start + 2);
    if (!METADATA_SEGMENTS.includes(jpeg.getUint16(start))) kept.push(bytes.subarray(start, end));
    else if (jpeg.getUint32(start + 4) === EXIF) orientation = orientationAt(jpeg, start + 10);
    start = end;
  }
  return {bare: mergeUint8Arrays([...kept, bytes.subarray(start)]), orientation};
}

/** Rejects if the bytes are neither a JPEG nor a PNG. */
export async function embedPhoto(document: PDFDocument, bytes: Uint8Array): Promise<Photo> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (view.getUint16(0) !== START_OF_IMAGE)
    return {image: await document.embedPng(bytes), upright: AS_STORED};
  const {bare, orientation} = withoutMetadata(bytes, view);
  return {
    image: await document.embedJpg(bare),
    upright: BY_EXIF_ORIENTATION[orientation] ?? AS_STORED,
  };
}
