import {CameraView} from 'expo-camera';
import {useImperativeHandle, useRef, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {CaptureFailure, type ViewfinderProps} from './parts';

export function PhoneViewfinder({ref, onReady, onError}: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      const photo = await camera.current?.takePictureAsync({quality: 0.8});
      if (!photo) throw new CaptureFailure('noCamera');
      const {uri, width, height} = photo;
      return {uri, kind: 'photo', width, height, durationMs: null};
    },
  }));
  return (
    <CameraView
      ref={camera}
      facing="back"
      ratio="4:3"
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
