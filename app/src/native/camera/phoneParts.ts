import {AppState, Platform} from 'react-native';
import {
  launchCamera,
  launchImageLibrary,
  type CameraOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import {
  PERMISSIONS,
  RESULTS,
  check,
  openSettings,
  request,
  type PermissionStatus,
} from 'react-native-permissions';
import type {CapturedFile} from '../files/parts';
import {CaptureFailure, type CameraAccess, type CameraParts} from './parts';
import {PhoneClipView} from './phoneClipView';
import {PhoneViewfinder} from './phoneViewfinder';

const CAMERA = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

// iOS turns HEIC into JPEG only when it is asked to resize or compress.
const PHOTO = {mediaType: 'photo', quality: 0.8, maxWidth: 2560, maxHeight: 2560} as const;
const CLIP = {mediaType: 'video', formatAsMp4: true} as const;

const accessOf = (status: PermissionStatus): CameraAccess =>
  status === RESULTS.GRANTED ? 'granted' : 'denied';

const requestCamera = async (): Promise<CameraAccess> => accessOf(await request(CAMERA));

function filesOf(kind: CapturedFile['kind'], answer: ImagePickerResponse): CapturedFile[] {
  if (answer.didCancel) return [];
  if (answer.errorCode)
    throw new CaptureFailure(answer.errorCode === 'camera_unavailable' ? 'noCamera' : 'unreadable');
  return (answer.assets ?? []).map(({uri, width, height, duration = 0}) => {
    if (!uri || !width || !height) throw new CaptureFailure('unreadable');
    const durationMs = kind === 'video' ? Math.round(duration * 1000) : null;
    return {uri, kind, width, height, durationMs};
  });
}

async function withCameraApp(
  options: CameraOptions & {mediaType: CapturedFile['kind']},
): Promise<CapturedFile | null> {
  // The picker does not tell a denied camera from any other failure.
  if ((await requestCamera()) === 'denied') throw new CaptureFailure('denied');
  return filesOf(options.mediaType, await launchCamera(options))[0] ?? null;
}

export const phoneCameraParts: CameraParts = {
  checkCamera: async () => accessOf(await check(CAMERA)),
  requestCamera,
  watchCamera: onChange => {
    const watch = AppState.addEventListener('change', state => state === 'active' && onChange());
    return () => watch.remove();
  },
  openSettings: () => openSettings('application'),
  takePhoto: () => withCameraApp(PHOTO),
  recordClip: durationLimit => withCameraApp({...CLIP, videoQuality: 'high', durationLimit}),
  importPhotos: async selectionLimit =>
    filesOf('photo', await launchImageLibrary({...PHOTO, selectionLimit})),
  importClip: async () => filesOf('video', await launchImageLibrary(CLIP))[0] ?? null,
  Viewfinder: PhoneViewfinder,
  ClipView: PhoneClipView,
};
