import type {ReactNode} from 'react';
import {SwitchBox} from '../bench/BenchSwitch';
import {deniedCamera} from './parts';
import {SAMPLES} from './samples';

export function CameraControls(): ReactNode {
  return (
    <section>
      <h3>Camera</h3>
      <p>The camera shoots these drawn samples. Save one to try an import.</p>
      <div style={{display: 'flex', flexWrap: 'wrap', gap: '2px 12px'}}>
        {[...SAMPLES.photo, ...SAMPLES.video].map(({label, file, url}) => (
          <a
            key={file}
            href={url}
            download={file}
            style={{color: '#0a66d0', textDecoration: 'underline'}}>
            {label}
          </a>
        ))}
      </div>
      <SwitchBox of={deniedCamera} />
    </section>
  );
}
