import {checkInput, newExerciseSchema, type NewExercise} from '@plumbline/core';
import {omit} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {Select} from '../../components/Select';
import {showToast} from '../../components/toast';
import {useExerciseCommands} from '../../hooks/exercises';
import {useMe} from '../../hooks/me';
import {changedFields, useForm} from '../../hooks/useForm';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {newId} from '../../lib/newId';
import type {ScreenProps} from '../../navigation/routes';
import {categoryOptions, regionOptions} from './exerciseOptions';

const BLANK: Omit<NewExercise, 'id'> = {
  name: '',
  category: 'strength',
  targetRegion: 'general',
  instructions: '',
};

export function ExerciseFormScreen({route, navigation}: ScreenProps<'ExerciseForm'>): ReactNode {
  const {t} = useTranslation('program');
  const {create, patch} = useExerciseCommands();
  const {exercises} = useMe();
  const [opened] = useState(() => exercises.find(({id}) => id === route.params?.exerciseId));
  // Made once, so that saving again after a lost answer adds no second exercise.
  const [id] = useState(() => opened?.id ?? newId());

  const form = useForm({
    initialValues: opened ? omit(opened, ['id', 'archived']) : BLANK,
    check: values => checkInput(newExerciseSchema, values),
    onSubmit: async fields => {
      await (opened ? patch(id, changedFields(opened, fields)) : create({...fields, id}));
      showToast(t('common:saved'));
      navigation.goBack();
    },
  });
  useLeaveGuard(form);

  return (
    <FormScreen
      title={t(opened ? 'own.edit' : 'own.new')}
      intro={t('own.intro')}
      submitLabel={t('common:save')}
      form={form}>
      <Field label={t('own.name')} autoComplete="off" {...form.field('name')} />
      <Select
        label={t('library.category')}
        options={categoryOptions(t)}
        {...form.field('category')}
      />
      <Select
        label={t('library.region')}
        options={regionOptions(t)}
        {...form.field('targetRegion')}
      />
      <Field
        multiline
        numberOfLines={8}
        label={t('own.steps')}
        hint={t('own.stepsHint')}
        {...form.field('instructions')}
      />
    </FormScreen>
  );
}
