import {libraryExercise, sideSchema, type Side} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Field, Labelled} from '../../../components/Field';
import {Segmented} from '../../../components/Segmented';
import type {Form} from '../../../hooks/useForm';
import type {DoseFormValues} from '../doseForm';

type Count = 'sets' | 'reps' | 'holdSec' | 'daysPerWeek';

function sidesOf(exerciseId: string): Side[] {
  const builtIn = libraryExercise(exerciseId);
  if (!builtIn) return sideSchema.options;
  return builtIn.sided ? ['L', 'R', 'both'] : [];
}

export function DoseFields({
  form,
  exerciseId,
}: {
  form: Form<DoseFormValues>;
  exerciseId: string;
}): ReactNode {
  const {t} = useTranslation('program');
  const sides = sidesOf(exerciseId).map(value => ({value, label: t(`form.sides.${value}`)}));
  const count = (name: Count, next?: Count): ReactNode => (
    <Field
      selectTextOnFocus
      className="flex-1"
      label={t(`form.${name}`)}
      inputMode="numeric"
      {...form.text(name, next)}
    />
  );
  return (
    <>
      <View className="flex-row gap-2.5">
        {count('sets', 'reps')}
        {count('reps', 'holdSec')}
      </View>
      <View className="flex-row gap-2.5">
        {count('holdSec', 'daysPerWeek')}
        {count('daysPerWeek')}
      </View>
      {sides.length > 0 && (
        <Labelled label={t('form.side')}>
          <Segmented label={t('form.side')} options={sides} {...form.field('side')} />
        </Labelled>
      )}
      <Field multiline label={t('form.note')} {...form.field('note')} />
    </>
  );
}
