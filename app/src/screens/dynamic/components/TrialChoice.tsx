import {DYNAMIC_TEST_SIDES, dynamicTestSchema, type DynamicTrial} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Segmented} from '../../../components/Segmented';

export function TrialChoice({
  trial,
  onChange,
}: {
  trial: DynamicTrial;
  onChange: (trial: DynamicTrial) => void;
}): ReactNode {
  const {t} = useTranslation('dynamic');
  return (
    <>
      <Segmented
        label={t('test')}
        value={trial.test}
        options={dynamicTestSchema.options.map(value => ({value, label: t(`tests.${value}`)}))}
        onChange={test => {
          const sides = DYNAMIC_TEST_SIDES[test];
          onChange({test, side: sides.includes(trial.side) ? trial.side : sides[0]});
        }}
      />
      <Segmented
        label={t('side')}
        value={trial.side}
        options={DYNAMIC_TEST_SIDES[trial.test].map(value => ({
          value,
          label: t(`common:sides.${value}`),
        }))}
        onChange={side => onChange({...trial, side})}
      />
    </>
  );
}
