import type {CapturedFile} from '@plumbline/app/src/native/files/parts';
import {noop} from 'es-toolkit';
import {readCaptured} from './readCaptured';

interface Sample {
  label: string;
  file: string;
  url: string;
}

function sample(label: string, file: string): Sample {
  const entry = {label, file, url: `/samples/${file}`};
  // Kept in memory from the start, because a camera goes on working with the network off.
  fetch(entry.url, {priority: 'low'})
    .then(async answer => (entry.url = URL.createObjectURL(await answer.blob())))
    .catch(noop);
  return entry;
}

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
