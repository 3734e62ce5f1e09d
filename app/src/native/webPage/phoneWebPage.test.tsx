import {readFileSync} from 'node:fs';
import {act, render, screen} from '@testing-library/react-native';
import {Linking, NativeModules, Platform} from 'react-native';
import {PhoneWebPage} from './phoneWebPage';

const ADDRESS = 'https://lectures.example/gait';

function openPage() {
  const heard = {onLoad: jest.fn(), onFail: jest.fn()};
  render(<PhoneWebPage url={ADDRESS} title="Gait" {...heard} />);
  const nativeProps = () => screen.getByLabelText('Gait').props;
  const emit = (name, url) =>
    act(
      () =>
        void nativeProps()[name]({
          nativeEvent: {url, lockIdentifier: 7},
          persist: () => {},
          isDefaultPrevented: () => false,
        }),
    );
  return {...heard, nativeProps, emit};
}

test('the page gets an address and nothing else: no header, bridge, files or camera', () => {
  const props = openPage().nativeProps();
  expect(props.newSource).toEqual({uri: ADDRESS});
  expect(props).toMatchObject({
    messagingEnabled: false,
    incognito: true,
    ...Platform.select({
      ios: {mediaCapturePermissionGrantType: 'deny'},
      android: {allowFileAccess: false, mixedContentMode: 'never', thirdPartyCookiesEnabled: false},
    }),
  });
});

test("the installed library's Android side carries the patch that refuses the camera and files", () => {
  const source = readFileSync(
    require.resolve('react-native-webview/android/src/main/java/com/reactnativecommunity/webview/RNCWebChromeClient.java'),
    'utf8',
  );
  expect(source).toMatch(/onPermissionRequest\([^;]*request\.deny\(\);\s*}/);
  expect(source).toMatch(/onShowFileChooser\([^;]*onReceiveValue\(null\);\s*return true;/);
});

test.each([
  ['https://videos.example/watch', true],
  ['about:blank', true],
  ['http://lectures.example/gait', false],
  ['file:///data/user/0/chart.jpg', false],
  ['tel:5550134', false],
  ['intent://scan#Intent;end', false],
])('a link to %s loads: %s, and never leaves the app', (url, loads) => {
  openPage().emit('onShouldStartLoadWithRequest', url);
  const {shouldStartLoadWithLockIdentifier} = NativeModules.RNCWebViewModule;
  expect(shouldStartLoadWithLockIdentifier).toHaveBeenLastCalledWith(loads, 7);
  expect(Linking.canOpenURL).not.toHaveBeenCalled();
});

test('it reports where a redirect ended', () => {
  const {emit, onLoad, onFail} = openPage();
  emit('onLoadingStart', ADDRESS);
  emit('onLoadingFinish', 'https://videos.example/watch');
  expect(onLoad.mock.calls).toEqual([['https://videos.example/watch']]);
  expect(onFail).not.toHaveBeenCalled();
});

test.each([
  ['onLoadingError', ADDRESS],
  ['onHttpError', ADDRESS],
  ['onLoadingStart', 'http://lectures.example/let-through-by-a-slow-answer'],
  [Platform.select({ios: 'onContentProcessDidTerminate', android: 'onRenderProcessGone'}), ADDRESS],
])('%s at %s is a failure', (event, url) => {
  const {emit, onFail} = openPage();
  emit(event, url);
  expect(onFail).toHaveBeenCalledTimes(1);
});
