import {waitFor} from '@testing-library/react-native';
import {NativeModules} from 'react-native';

// Sentry's own JavaScript runs; only the module that it hands options and reports to is faked.
const native = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeRelease: async () => ({id: 'app.plumbline', version: '1.0.0', build: '1'}),
  fetchNativeDeviceContexts: async () => ({
    user: {username: 'Dana Whitfield'},
    breadcrumbs: [{message: 'GET /clients?search=Min-jun'}],
    contexts: {device: {model: 'Pixel 9', name: "Dana's phone"}},
  }),
};
NativeModules.RNSentry = new Proxy(native, {
  get: (known, name) => known[name] ?? (async () => null),
});

const {phoneCrashReports} = jest.requireActual('./phoneCrashReports');

test('without a DSN, Sentry is never started', () => {
  phoneCrashReports(undefined)(new Error('crash'));
  expect(native.initNativeSdk).not.toHaveBeenCalled();
});

test('a crash report holds the stack and the model, and no name or note', async () => {
  const report = phoneCrashReports('https://key@sentry.invalid/1');
  const error = new TypeError('No findings for Min-jun Park\n at risk (knee-pain:1:1)', {
    cause: new Error('note: knee-pain'),
  });
  error.stack = `TypeError: ${error.message}\n    at drawSummary (address at index.android.bundle:1:4242)`;
  report(Object.assign(error, {client: {name: 'Min-jun Park'}}));
  report(
    Object.assign(new Error('Min-jun'), {
      stack: 'Error: Min-jun\n    at drawSummary (address at main.jsbundle:1:7)',
    }),
  );
  report({name: 'Min-jun', chartNotes: 'knee-pain'});

  await waitFor(() => expect(native.captureEnvelope).toHaveBeenCalledTimes(3), {timeout: 20_000});
  const sent = native.captureEnvelope.mock.calls
    .map(([envelope]) => Buffer.from(envelope, 'base64').toString())
    .join();
  for (const kept of ['TypeError', 'drawSummary', '"lineno":1', 'Pixel 9'])
    expect(sent).toContain(kept);
  expect(sent).not.toMatch(/Min-jun|risk|knee-pain|Dana/);

  const [options] = native.initNativeSdk.mock.calls[0];
  expect(options).toMatchObject({
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableNetworkBreadcrumbs: false,
  });
  expect(Object.keys(options).filter(name => name.endsWith('SampleRate'))).toEqual([]);
});
