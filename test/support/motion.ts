import {expect} from '@playwright/test';
import type {Phone} from './phone';

/** Moves the bench panel's tilt control. */
export function tilt(phone: Phone, degrees: number) {
  return phone.bench(panel => panel.getByRole('slider', {name: 'Tilt'}).fill(String(degrees)));
}

/** Zero where the simulated phone is, then Capture at another tilt. */
export async function measureTo(
  phone: Phone,
  degrees: number,
  [zero, capture] = ['Zero', 'Capture'],
) {
  await phone.tap(zero);
  await expect(phone.button(capture)).toBeEnabled();
  await tilt(phone, degrees);
  await phone.tap(capture);
}

/** Gives the page Chromium's virtual sensors, which send it real `devicemotion` events. */
export async function overrideSensors({page}: Phone, available = true) {
  const session = await page.context().newCDPSession(page);
  for (const type of ['accelerometer', 'linear-acceleration', 'gyroscope'] as const)
    await session.send('Emulation.setSensorOverrideEnabled', {
      enabled: true,
      type,
      metadata: {available},
    });
  const read = (type, x = 0, y = 0, z = 0) =>
    session.send('Emulation.setSensorOverrideReadings', {type, reading: {xyz: {x, y, z}}});
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const sensors = {
    tiltTo: (degrees: number) =>
      read(
        'accelerometer',
        0,
        9.81 * Math.sin(radians(degrees)),
        9.81 * Math.cos(radians(degrees)),
      ),
    turnAt: (degreesPerSecond: number) => read('gyroscope', radians(degreesPerSecond)),
  };
  if (available)
    await Promise.all([sensors.tiltTo(0), sensors.turnAt(0), read('linear-acceleration')]);
  return sensors;
}
