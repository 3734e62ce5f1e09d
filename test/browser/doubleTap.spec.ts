import {newColleague} from '../support/apiClient';
import {expect, test} from '../support/browserTest';

/** Presses a button and says whether a second tap straight away could press anything on the screen's lower part. */
const secondTapWouldLand = (button, lowerShare: number) =>
  button.evaluate(async (element, share) => {
    element.click();
    await new Promise(resolve => setTimeout(resolve));
    const points = Array.from(
      {length: 40},
      (_, step) => innerHeight * (1 - (share * (step + 0.5)) / 40),
    );
    return points.some(y =>
      document.elementFromPoint(innerWidth * 0.7, y).closest('[role=button], [role=tab]'),
    );
  }, lowerShare);

test('a double tap presses neither the dialog nor the dock that the first tap brings up', async ({
  openApp,
  server,
}) => {
  const admin = await server.newAdmin();
  await newColleague(admin);
  const phone = await openApp(admin);
  await phone.tap('New client');
  expect(await secondTapWouldLand(phone.button('Save'), 0.1)).toBe(false);
  await phone.tap('Back');

  await phone.tab('More');
  await phone.open('Trainers');
  await phone.open('Marcus Oyelaran');
  expect(await secondTapWouldLand(phone.row('Make admin'), 1)).toBe(false);
  await phone.tap('Cancel');
  expect((await admin.get('/me')).profile.role).toBe('admin');
});
