import type {CapturedFile} from '@plumbline/app/src/native/files/parts';
import {createRoot} from 'react-dom/client';
import {SAMPLES, captureSample} from './samples';

const PREVIEW = {width: 96, height: 128, borderRadius: 8, margin: '0 auto 4px'};

/** Stands in for the phone's camera app: asks which sample to "shoot". */
export async function standInCameraApp(kind: CapturedFile['kind']): Promise<CapturedFile | null> {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Stand-in camera';
  dialog.style.cssText = 'margin: auto; padding: 16px; border-radius: 17px; width: 290px';
  document.getElementById('bench')?.append(dialog);
  const root = createRoot(dialog);
  root.render(
    <form method="dialog" style={{display: 'grid', gap: 8}}>
      <h3>Stand-in camera</h3>
      <div className="buttons">
        {SAMPLES[kind].map(({label, url}) => (
          <button key={label} value={label}>
            {kind === 'photo' ? (
              <img src={url} alt="" style={PREVIEW} />
            ) : (
              <video aria-hidden src={url} autoPlay loop muted style={PREVIEW} />
            )}
            {label}
          </button>
        ))}
      </div>
      <button>Cancel</button>
    </form>,
  );
  dialog.showModal();
  await new Promise(resolve => dialog.addEventListener('close', resolve));
  root.unmount();
  dialog.remove();
  const chosen = SAMPLES[kind].find(({label}) => label === dialog.returnValue);
  return chosen ? captureSample(chosen, kind) : null;
}
