import {CaptureFailure, type ViewfinderProps} from '@plumbline/app/src/native/camera/parts';
import {useImperativeHandle, useState, type ReactNode} from 'react';
import {SAMPLES, captureSample} from './samples';

const POSES = SAMPLES.photo.slice(0, 3);

/** The model turns after each shot, as a client would: front, back, side. */
let nextPose = 0;

export function BrowserViewfinder({ref, onReady, onError}: ViewfinderProps): ReactNode {
  const [turns, setTurns] = useState(nextPose);
  const pose = POSES[turns % POSES.length];
  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      if (!pose) throw new CaptureFailure('noCamera');
      nextPose = turns + 1;
      return captureSample(pose, 'photo');
    },
  }));
  return (
    <>
      <img
        src={pose?.url}
        alt=""
        onLoad={onReady}
        onError={onError}
        style={{position: 'absolute', width: '100%', height: '100%'}}
      />
      <button
        onClick={() => setTurns(turns + 1)}
        style={{
          position: 'absolute',
          right: 8,
          bottom: 8,
          zIndex: 1,
          height: 44,
          padding: '0 12px',
          borderRadius: 22,
          background: '#17202b',
          color: '#fff',
          font: '12px Rubik-Medium, sans-serif',
        }}>
        Turn the model
      </button>
    </>
  );
}
