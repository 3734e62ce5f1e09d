import type {Measurement, RuleFinding} from '@plumbline/core';
import type {TFunction} from 'i18next';
import type {Format} from '../../hooks/useFormat';
import type {UnitSystem} from '../../store/preferencesSlice';
import type {Tone} from '../../themes/tones';

/** The user's language and units. `t` takes full keys, such as `rom:findings.limited`. */
export interface Voice {
  t: TFunction;
  format: Format;
  units: UnitSystem;
}

export interface FindingWords {
  /** "Right shoulder flexion limited" */
  title: string;
  /** The figure and the limit: "132° of 180° (limit 144°)". */
  detail: string;
  /** The muscles or tissues to check. */
  check?: string;
  /** What an exercise is for: "right shoulder flexion". */
  reason: string;
}

export interface MeasurementWords {
  /** Without the side: "Shoulder flexion". */
  name: string;
  /** "132°", "61 lb" */
  value: string;
  /** "0–180°"; absent where no norm applies. */
  norm?: string;
  verdict?: {label: string; tone: Tone};
  /** A difference between two stored values: "+14°", or "within measuring error". */
  change: (difference: number) => string;
  /** A stored value as a number in the user's units, for a chart's axis. */
  inUserUnits: (stored: number) => number;
}

/** How one kind of assessment puts its findings and figures into words. */
export interface AreaWording {
  finding: (finding: RuleFinding, voice: Voice) => FindingWords;
  measurement: (measurement: Measurement, voice: Voice) => MeasurementWords;
}
