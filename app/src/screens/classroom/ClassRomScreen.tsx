import {parseRomKey, ungradedMeasurement, type Measurement} from '@plumbline/core';
import {useLayoutEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/States';
import type {ScreenProps} from '../../navigation/routes';
import {romCapture} from '../../store/romCaptureSlice';
import {useAppDispatch} from '../../store/store';
import {RomMeasuringView} from '../rom/RomMeasuringView';
import type {SaveRomValue} from '../rom/useRomValues';
import {useClassWords} from './useClassWords';
import {useSubmitButton} from './useSubmitButton';

export function ClassRomScreen({route: {params}}: ScreenProps<'ClassRom'>): ReactNode {
  const {t} = useTranslation('classroom');
  const words = useClassWords();
  const dispatch = useAppDispatch();
  const [values, setValues] = useState<Measurement[]>([]);
  const {button, refusal} = useSubmitButton(params, values);

  useLayoutEffect(() => {
    const target = parseRomKey(params.measurementKey ?? '');
    if (target) dispatch(romCapture.targetChosen(target));
  }, [dispatch, params.measurementKey]);

  const keep: SaveRomValue = (key, value) => {
    const measured = value ? [ungradedMeasurement(key, value)] : [];
    setValues(others => [...others.filter(other => other.key !== key), ...measured]);
    return Promise.resolve(true);
  };

  return (
    <RomMeasuringView
      title={words.subject(params.subject)}
      keptLabel={t('measure.notSubmitted')}
      values={values}
      onSave={keep}
      finish={button}>
      <Notice tone="severe" text={refusal} />
    </RomMeasuringView>
  );
}
