import {act, render, screen} from '@testing-library/react-native';
import {takePictureAsync} from 'expo-camera';
import {createRef} from 'react';
import {AppState, Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, check, request} from 'react-native-permissions';
import Video, {seek} from 'react-native-video';
import {phoneCameraParts as camera} from './phoneParts';

const {ClipView, Viewfinder} = camera;
const asset = {uri: 'file:///tmp/shot', width: 1080, height: 1920};

beforeEach(() => jest.clearAllMocks());

test.each(['denied', 'blocked', 'unavailable'])(
  'a camera that is %s is never launched',
  async status => {
    check.mockResolvedValueOnce(status);
    request.mockResolvedValueOnce(status);
    expect(await camera.checkCamera()).toBe('denied');
    await expect(camera.takePhoto()).rejects.toMatchObject({reason: 'denied'});
    expect(request).toHaveBeenCalledWith(PERMISSIONS[Platform.OS.toUpperCase()].CAMERA);
    expect(launchCamera).not.toHaveBeenCalled();
  },
);

test('access is looked at again when the app comes back', () => {
  const onChange = jest.fn();
  camera.watchCamera(onChange);
  const [, listener] = AppState.addEventListener.mock.lastCall;
  ['background', 'active'].forEach(listener);
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('the camera app gives a clip in milliseconds, nothing on a cancel, and a reason on a failure', async () => {
  launchCamera.mockResolvedValueOnce({assets: [{...asset, duration: 15.2}]});
  expect(await camera.recordClip(15)).toEqual({...asset, kind: 'video', durationMs: 15_200});
  expect(launchCamera.mock.lastCall[0]).toMatchObject({mediaType: 'video', durationLimit: 15});
  expect(await camera.takePhoto()).toBeNull();
  launchCamera.mockResolvedValueOnce({errorCode: 'camera_unavailable'});
  await expect(camera.takePhoto()).rejects.toMatchObject({reason: 'noCamera'});
});

test('the gallery needs no permission, re-encodes photos and refuses one with no size', async () => {
  launchImageLibrary.mockResolvedValueOnce({assets: [asset, asset]});
  expect(await camera.importPhotos(5)).toHaveLength(2);
  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({selectionLimit: 5, quality: 0.8});
  expect(request).not.toHaveBeenCalled();
  launchImageLibrary.mockResolvedValueOnce({assets: [{...asset, width: 0}]});
  await expect(camera.importPhotos(1)).rejects.toMatchObject({reason: 'unreadable'});
});

test('the viewfinder takes a photo', async () => {
  const ref = createRef();
  render(<Viewfinder ref={ref} />);
  takePictureAsync.mockResolvedValueOnce({...asset, format: 'jpg'});
  expect(await ref.current.takePhoto()).toEqual({...asset, kind: 'photo', durationMs: null});
});

test('the player keeps one seek in flight, and goes on if its end is never reported', () => {
  jest.useFakeTimers();
  const onLoad = jest.fn();
  const at = positionMs => <ClipView uri={asset.uri} positionMs={positionMs} onLoad={onLoad} />;
  const report = (name, event) => act(() => screen.UNSAFE_getByType(Video).props[name](event));
  const sought = () => seek.mock.calls.map(([seconds]) => seconds);

  render(at(100));
  expect(sought()).toEqual([]);
  report('onLoad', {duration: 3, naturalSize: {width: 720, height: 1280}});
  expect(onLoad).toHaveBeenCalledWith({width: 720, height: 1280, durationMs: 3000});
  [200, 300].forEach(positionMs => screen.rerender(at(positionMs)));
  expect(sought()).toEqual([0.1]);
  report('onSeek');
  screen.rerender(at(400));
  expect(sought()).toEqual([0.1, 0.3]);
  act(() => jest.advanceTimersByTime(400));
  expect(sought()).toEqual([0.1, 0.3, 0.4]);
  jest.useRealTimers();
});
