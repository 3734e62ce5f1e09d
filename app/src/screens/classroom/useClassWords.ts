import type {ClassSession, ClassSubmission, Unit} from '@plumbline/core';
import {useVoice} from '../../hooks/useVoice';
import {keyedValueWords} from '../analysis/keyedValueWords';

interface ClassWords {
  className: (session: ClassSession) => string;
  subject: (name: string) => string;
  measurement: (measured: Pick<ClassSubmission, 'key' | 'unit'>) => string;
  figure: (value: number, unit: Unit) => string;
  difference: (value: number, unit: Unit) => string;
}

const symbolOf = (unit: Unit): string => (unit === 'percent' ? '\u00A0%' : '°');

export function useClassWords(): ClassWords {
  const voice = useVoice();
  const {t, format} = voice;
  return {
    className: ({name, code}) => name || t('classroom:unnamed', {code}),
    subject: name => name || t('classroom:subjects.unnamed'),
    measurement: ({key, unit}) => keyedValueWords({key, unit, value: 0}, voice).name,
    figure: (value, unit) => format.number(value) + symbolOf(unit),
    difference: (value, unit) => format.change(value) + symbolOf(unit),
  };
}
