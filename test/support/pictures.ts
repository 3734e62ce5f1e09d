import {expect} from '@playwright/test';
import {samplePath} from '../../dev/samples/scenes';
import {CANVAS} from '../../dev/samples/shapes';
import type {Phone} from './phone';

/** Taps a button that opens the gallery, and picks a sample by its name or any other file. */
export async function importPicture(phone: Phone, button: string, file) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(button);
  await (await chooser).setFiles(typeof file === 'string' ? samplePath(file) : file);
}

/** The picture in the landmark editor. Places on it are found from where the browser really drew it. */
export function editorOn({page}: Phone, name: string, size = CANVAS) {
  const picture = page.getByRole('img', {name, exact: true}).locator('img, video').last();

  async function spotOf({x, y}: {x: number; y: number}): Promise<[number, number]> {
    await expect(picture).toBeVisible();
    const box = await picture.boundingBox();
    expect(box.width / box.height).toBeCloseTo(size.width / size.height, 2);
    return [box.x + x * box.width, box.y + y * box.height];
  }

  return {
    picture,
    spotOf,
    tap: async (landmarks: {name: string; x: number; y: number}[], names: string[]) => {
      for (const name of names)
        await page.mouse.click(...(await spotOf(landmarks.find(point => point.name === name))));
    },
  };
}
