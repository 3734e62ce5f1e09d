import {
  CaptureFailure,
  type CameraAccess,
  type CameraParts,
} from '@plumbline/app/src/native/camera/parts';
import type {CapturedFile} from '@plumbline/app/src/native/files/parts';
import {benchSwitch} from '../bench/BenchSwitch';
import {chooseFiles} from '../documents/chooseFiles';
import {BrowserClipView} from './BrowserClipView';
import {BrowserViewfinder} from './BrowserViewfinder';
import {standInCameraApp} from './cameraApp';
import {readCaptured} from './readCaptured';

export const deniedCamera = benchSwitch('Camera denied');

const access = (): Promise<CameraAccess> =>
  Promise.resolve(deniedCamera.isOn() ? 'denied' : 'granted');

async function withCameraApp(kind: CapturedFile['kind']): Promise<CapturedFile | null> {
  if (deniedCamera.isOn()) throw new CaptureFailure('denied');
  return standInCameraApp(kind);
}

async function importFiles(kind: CapturedFile['kind'], most: number): Promise<CapturedFile[]> {
  const files = await chooseFiles(kind === 'photo' ? 'image/*' : 'video/*', most > 1);
  return Promise.all(files.slice(0, most).map(file => readCaptured(file, kind)));
}

export const browserCameraParts: CameraParts = {
  checkCamera: access,
  requestCamera: access,
  watchCamera: deniedCamera.subscribe,
  openSettings: () => {
    if (confirm("This stands in for the phone's Settings. Allow the camera?"))
      deniedCamera.set(false);
    return Promise.resolve();
  },
  takePhoto: () => withCameraApp('photo'),
  recordClip: () => withCameraApp('video'),
  importPhotos: most => importFiles('photo', most),
  importClip: async () => (await importFiles('video', 1))[0] ?? null,
  Viewfinder: BrowserViewfinder,
  ClipView: BrowserClipView,
};
