import {t} from 'i18next';
import {useEffect, useState} from 'react';
import {showFailure, showProblem} from '../components/toast';
import {CaptureFailure, type CameraAccess} from '../native/camera/parts';
import {useDevice} from '../native/device';

/** Asks for the camera as a screen opens, and looks again on each return. Null until it is known. */
export function useCameraAccess(): CameraAccess | null {
  const {requestCamera, checkCamera, watchCamera} = useDevice();
  const [access, setAccess] = useState<CameraAccess | null>(null);
  useEffect(() => {
    const learn = (answer: Promise<CameraAccess>): void =>
      void answer.then(setAccess, () => setAccess('denied'));
    learn(requestCamera());
    return watchCamera(() => learn(checkCamera()));
  }, [requestCamera, checkCamera, watchCamera]);
  return access;
}

/** Says why taking or importing failed. */
export function showCaptureFailure(error: unknown): void {
  if (error instanceof CaptureFailure) showProblem(t(`posture:camera.failures.${error.reason}`));
  else showFailure(error);
}
