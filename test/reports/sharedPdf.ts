import {readFile} from 'node:fs/promises';
import type {Phone} from '../support/phone';

/** Taps a button, and returns the file that the app then shares. */
export async function sharedPdf({page, tap}: Phone, button: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(button)]);
  return {download, bytes: await readFile(await download.path())};
}

/** Resolves once the browser has what a phone has from installation. */
export function pdfFontsFetched({page}: Phone) {
  return page.waitForFunction(
    () =>
      performance.getEntriesByType('resource').filter(({name}) => /Pretendard.*\.ttf/.test(name))
        .length === 2,
  );
}
