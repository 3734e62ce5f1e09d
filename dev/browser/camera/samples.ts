import type {CapturedFile} from '@plumbline/app/src/native/files/parts';
import {readCaptured} from './readCaptured';

interface Sample {
  label: string;
  url: string;
}

const sample = (label: string, file: string): Sample => ({label, url: `/samples/${file}`});

/** Drawn by dev/samples. */
export const SAMPLES: Record<CapturedFile['kind'], Sample[]> = {
  photo: [
    sample('Front', 'before-front.jpg'),
    sample('Back', 'before-back.jpg'),
    sample('Side', 'before-right.jpg'),
    sample('Paper chart', 'chart.jpg'),
  ],
  video: [sample('Squat, front', 'squat-front.webm'), sample('Squat, side', 'squat-right.webm')],
};

export async function captureSample(
  {url}: Sample,
  kind: CapturedFile['kind'],
): Promise<CapturedFile> {
  return readCaptured(await (await fetch(url)).blob(), kind);
}
