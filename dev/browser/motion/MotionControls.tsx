import {useState, type ReactNode} from 'react';
import {SwitchBox} from '../bench/BenchSwitch';
import {browserSensorOnly, noSensor} from './parts';
import {shakyHand, tiltTo} from './simulatedPhone';

const PRESETS = [0, 45, 90, 135, 170];

export function MotionControls(): ReactNode {
  const [degrees, setDegrees] = useState(0);
  const tilt = (to: number): void => {
    tiltTo(to);
    setDegrees(to);
  };
  return (
    <section>
      <h3>Motion sensor</h3>
      <p>Tap Zero in the app, tilt the phone here, then tap Capture.</p>
      <label>
        Tilt
        <input
          type="range"
          aria-label="Tilt"
          min={0}
          max={200}
          value={degrees}
          onChange={event => tilt(event.target.valueAsNumber)}
        />
        <span style={{width: 34, textAlign: 'right'}}>{degrees}°</span>
      </label>
      <div className="buttons">
        {PRESETS.map(preset => (
          <button key={preset} onClick={() => tilt(preset)}>
            {preset === 0 ? 'Flat' : `${preset}°`}
          </button>
        ))}
      </div>
      <SwitchBox of={shakyHand} />
      <SwitchBox of={browserSensorOnly} />
      <SwitchBox of={noSensor} />
    </section>
  );
}
