import {mkdtemp, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from '@playwright/test';
import type {Phone} from '../support/phone';

/** Picks these photos from the gallery on the client form, and waits for them to show. */
export async function importChartPages(
  {page, tap}: Phone,
  photos: Buffer[],
  button = 'Import chart photos',
) {
  const folder = await mkdtemp(test.info().outputPath('gallery'));
  const paths = photos.map((_, index) => join(folder, `${index}.jpg`));
  await Promise.all(paths.map((path, index) => writeFile(path, photos[index])));
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(button)]);
  await chooser.setFiles(paths);
  await page
    .locator('button img')
    .nth(photos.length - 1)
    .waitFor();
}
