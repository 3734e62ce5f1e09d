import {readFile} from 'node:fs/promises';
import {samplePath} from '../../samples/scenes';
import {CANVAS} from '../../samples/shapes';
import {addMediaFile} from '../addMediaFile';
import type {Demo} from '../demo';

export async function addPaperCharts({services, cast}: Demo): Promise<void> {
  const bytes = await readFile(samplePath('chart.jpg'));
  await addMediaFile(services, cast.ana, bytes, {kind: 'photo', page: 1, ...CANVAS}, 112);
}
