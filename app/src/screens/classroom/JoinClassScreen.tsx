import {CLASS_CODE_LENGTH, checkInput, typedCodeSchema} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {CodeField} from '../../components/CodeField';
import {FormScreen} from '../../components/FormScreen';
import {useClassCommands} from '../../hooks/classes';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';

const joinSchema = z.object({code: typedCodeSchema.length(CLASS_CODE_LENGTH)});

export function JoinClassScreen({navigation}: ScreenProps<'JoinClass'>): ReactNode {
  const {t} = useTranslation('classroom');
  const {join} = useClassCommands();
  const form = useForm({
    initialValues: {code: ''},
    check: values => checkInput(joinSchema, values),
    onSubmit: async ({code}) => navigation.replace('Class', {classId: (await join(code)).id}),
  });
  return (
    <FormScreen
      title={t('join.title')}
      intro={t('join.intro')}
      submitLabel={t('join.title')}
      form={form}>
      <CodeField label={t('join.code')} {...form.text('code')} />
    </FormScreen>
  );
}
