import {MAX_PHOTO_PIXELS, Refusal} from '@plumbline/core';
import {Semaphore} from 'es-toolkit';
import sharp from 'sharp';

const LONGEST_SIDE = 4096;
const THUMBNAIL_SIDE = 400;
const FIT = {fit: 'inside', withoutEnlargement: true} as const;

// A decoded photo can take hundreds of megabytes, and none is read twice.
const decoders = new Semaphore(2);
sharp.cache(false);

async function encode(path: string): Promise<{full: Buffer; thumbnail: Buffer}> {
  const {width, height} = await sharp(path, {limitInputPixels: false}).metadata();
  if (width * height > MAX_PHOTO_PIXELS) throw new Refusal('too_large');
  // Some phones write JPEGs that draw harmless warnings. sharp's output carries no metadata.
  const full = await sharp(path, {autoOrient: true, failOn: 'error'})
    .resize(LONGEST_SIDE, LONGEST_SIDE, FIT)
    .flatten({background: 'white'})
    .jpeg({quality: 88})
    .toBuffer();
  const thumbnail = await sharp(full).resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, FIT).toBuffer();
  return {full, thumbnail};
}

/** The photo and its thumbnail as upright JPEGs with no location or other metadata. */
export async function cleanPhoto(path: string): ReturnType<typeof encode> {
  await decoders.acquire();
  try {
    return await encode(path);
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('invalid', {file: 'damaged'});
  } finally {
    decoders.release();
  }
}
