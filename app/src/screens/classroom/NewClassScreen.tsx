import {checkInput, newClassSchema} from '@plumbline/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Field} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {useClassCommands} from '../../hooks/classes';
import {useForm} from '../../hooks/useForm';
import {newId} from '../../lib/newId';
import type {ScreenProps} from '../../navigation/routes';

export function NewClassScreen({navigation}: ScreenProps<'NewClass'>): ReactNode {
  const {t} = useTranslation('classroom');
  const {open} = useClassCommands();
  const [id] = useState(newId);
  const form = useForm({
    initialValues: {name: ''},
    check: values => checkInput(newClassSchema, values),
    onSubmit: ({name}) => open({id, name}).then(() => navigation.replace('Class', {classId: id})),
  });
  return (
    <FormScreen
      title={t('new.title')}
      intro={t('new.intro')}
      submitLabel={t('new.submit')}
      form={form}>
      <Field label={t('new.name')} {...form.text('name')} />
    </FormScreen>
  );
}
