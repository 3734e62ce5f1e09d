import {WALK_LAP_METRES, parseTypedNumber, scoreScale} from '@plumbline/core';
import {round} from 'es-toolkit';
import {useState} from 'react';
import type {FieldProps} from '../../components/Field';
import {useRemembered} from '../../hooks/preferences';
import {useVoice} from '../../hooks/useVoice';
import {scoreWords} from './scoreWords';

interface WalkCourse {
  fields: FieldProps[];
  /** In the user's units. Null while a field holds no length. */
  distanceOf: (laps: number) => number | null;
}

/** The length of a lap, which is remembered, and of the last part lap. */
export function useWalkCourse(): WalkCourse {
  const voice = useVoice();
  const {t} = voice;
  const {toStored, toReading} = scoreScale('six_min_walk', voice.units);
  const [lapMetres, rememberLap] = useRemembered('fitness.lapMetres', WALK_LAP_METRES);
  const [lapText, setLapText] = useState(String(round(lapMetres / toStored(1), 2)));
  const [partText, setPartText] = useState('');
  const lap = parseTypedNumber(lapText) ?? NaN;
  const part = parseTypedNumber(partText) ?? 0;

  const field = (name: string, isSound: boolean): Omit<FieldProps, 'value' | 'onChange'> => ({
    label: t(`fitness:run.${name}`),
    error: isSound ? undefined : t('fitness:run.notALength'),
    trailing: scoreWords('six_min_walk', voice).unit,
    inputMode: 'decimal',
    maxLength: 7,
  });

  function changeLap(text: string): void {
    setLapText(text);
    const length = parseTypedNumber(text) ?? NaN;
    if (length > 0) rememberLap(toStored(length));
  }

  return {
    fields: [
      {...field('lapLength', lap > 0), value: lapText, onChange: changeLap},
      {...field('partLap', part >= 0), value: partText, onChange: setPartText},
    ],
    distanceOf: laps => (lap > 0 && part >= 0 ? toReading(toStored(laps * lap + part)) : null),
  };
}
