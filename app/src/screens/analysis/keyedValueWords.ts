import {
  FITNESS_TESTS,
  ungradedMeasurement,
  type AssessmentType,
  type Measurement,
} from '@plumbline/core';
import {sidedName} from '../special/wording';
import type {Voice} from './areaWording';
import {wordingFor} from './wording';

function typeMeasuring(key: string): AssessmentType {
  if (key in FITNESS_TESTS) return 'fitness_general';
  return (['posture', 'dynamic'] as const).find(type => key.startsWith(`${type}.`)) ?? 'rom';
}

/** Words for a value that has no assessment at hand to tell its kind. The name includes the side. */
export function keyedValueWords(
  {key, value, unit}: Pick<Measurement, 'key' | 'value' | 'unit'>,
  voice: Voice,
): {name: string; value: string} {
  const ungraded = ungradedMeasurement(key, {value, unit});
  const words = wordingFor(voice).measurement(typeMeasuring(key), ungraded);
  const side = (['L', 'R'] as const).find(letter => key.endsWith(`.${letter}`)) ?? 'none';
  return {name: sidedName(words.name, side, voice.t), value: words.value};
}
