import {act, configure, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {AppRegistry, DeviceEventEmitter, NativeModules, Platform} from 'react-native';

// The phone's own entry point and adapters, against the real server. Only native code is faked.
jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
  jest.requireActual('./testing/nativeNetworking'),
);
jest.mock('expo-crypto', () => ({randomUUID: jest.requireActual('node:crypto').randomUUID}));
globalThis.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;

for (const missingOnHermes of [
  'PluralRules',
  'RelativeTimeFormat',
  'ListFormat',
  'DisplayNames',
  'Locale',
  'Segmenter',
])
  delete Intl[missingOnHermes];

// A phone has no Buffer. Where the decoder polyfill sees one, it takes Expo's TextDecoder for Node's.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const {Buffer} = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = Buffer;
  return library;
});

configure({asyncUtilTimeout: 20_000});

function launch() {
  process.env.EXPO_PUBLIC_API_URL = process.env.TEST_API_URL;
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../index');
  const Root = register.mock.calls.findLast(([name]) => name === 'main')[1]();
  render(<Root />);
}

const tap = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, {name})).at(-1));
const expectText = async words => expect((await screen.findAllByText(words))[0]).toBeOnTheScreen();
const type = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};

/** Reports a still phone at this tilt, in the platform's own units, until the button has been pressed. */
async function holdAndTap(degrees, button) {
  const gravity = Platform.OS === 'ios' ? -1 : 9.81;
  const radians = (degrees * Math.PI) / 180;
  const report = () =>
    DeviceEventEmitter.emit('RNSensorsAccelerometer', {
      x: 0,
      y: gravity * Math.sin(radians),
      z: gravity * Math.cos(radians),
      timestamp: Date.now(),
    });
  const reporting = setInterval(report, 10);
  await act(() => new Promise(resolve => setTimeout(resolve, 1500)));
  await tap(button);
  await act(() => new Promise(resolve => setTimeout(resolve, 300)));
  clearInterval(reporting);
}

test('a new trainer adds a client, measures a shoulder, and gets findings and a program', async () => {
  launch();
  NativeModules.RNSensorsGyroscope.available = false;

  await tap('Create an account');
  await type('Your name', 'Dana Whitfield');
  await type('Email', `dana.${Platform.OS}@example.com`);
  await type('Password', 'correct horse battery');
  await tap('Sign up');
  await tap(/Create facility/);
  await type('Facility name', 'Hillside Rehab');
  await tap('Create facility');
  await expectText('No clients yet');

  await tap('New client');
  await type('Birth date', '1992 4 18');
  await tap('Consent given', 'checkbox');
  await tap('Save');
  await expectText('This is required');
  await type('Name', 'Min-jun Park');
  await tap('Save');
  await screen.findByText('No assessments yet');

  await tap('New assessment');
  await tap(/Range of motion/);
  await holdAndTap(0, 'Zero');
  await holdAndTap(90, 'Capture');
  await expectText('Left shoulder flexion limited');

  await tap('Review results');
  await tap('Send to analysis');
  await waitFor(() => expect(NativeModules.RNSensorsAccelerometer.runningAt).toBeNull());
  await tap('Open program');
  expect((await screen.findAllByText(/For: left shoulder flexion/)).length).toBeGreaterThan(1);

  for (const tab of ['Findings', 'Injuries', 'Attendance', 'Payments', 'Assessments'])
    await tap(tab, 'tab');
  await expectText('Analysed');
  await tap('Back');
  for (const tab of ['Clients', 'Schedule', 'Stats']) await tap(tab, 'tab');
  await expectText('New registrations');

  await tap('More', 'tab');
  await tap(/Settings/);
  await tap('한국어', 'radio');
  await tap('뒤로');
  await tap('홈', 'tab');
  await expectText(/소견 1건/);

  await tap('더보기', 'tab');
  await tap(/설정/);
  await tap(/로그아웃/);
  await screen.findByText('로그아웃할까요?');
  await tap('로그아웃');
  expect(await screen.findByLabelText('비밀번호')).toBeOnTheScreen();
});
