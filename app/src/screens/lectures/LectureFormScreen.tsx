import {checkInput, newLectureSchema} from '@plumbline/core';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/Button';
import {useConfirm} from '../../components/Confirm';
import {DateField} from '../../components/DateField';
import {Field} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {showFailure, showToast} from '../../components/toast';
import {useLectureCommands} from '../../hooks/lectures';
import {useToday} from '../../hooks/me';
import {changedFields, useForm} from '../../hooks/useForm';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {newId} from '../../lib/newId';
import type {ScreenProps} from '../../navigation/routes';

export function LectureFormScreen({navigation, route}: ScreenProps<'LectureForm'>): ReactNode {
  const {t} = useTranslation('lectures');
  const confirm = useConfirm();
  const commands = useLectureCommands();
  const today = useToday();
  const lecture = route.params?.lecture;
  const {title = '', date = today, linkText = '', url = ''} = lecture ?? {};
  // Made once, so that saving again after a lost answer adds no second lecture.
  const [id] = useState(() => lecture?.id ?? newId());
  const [removing, setRemoving] = useState(false);

  function finish(news: string): void {
    showToast(news);
    if (navigation.isFocused()) navigation.goBack();
  }

  const form = useForm({
    initialValues: {title, date, linkText, url},
    check: values => checkInput(newLectureSchema, values),
    onSubmit: async fields => {
      if (lecture) await commands.change(id, changedFields(lecture, fields));
      else await commands.add(id, fields);
      finish(t('common:saved'));
    },
  });
  useLeaveGuard({isDirty: form.isDirty, isSubmitting: form.isSubmitting || removing});

  async function remove(): Promise<void> {
    const question = {title: t('remove.title'), message: title, action: t('common:remove')};
    if (!(await confirm({...question, destructive: true}))) return;
    setRemoving(true);
    await commands.remove(id).then(() => finish(t('remove.done')), showFailure);
    setRemoving(false);
  }

  const address = form.text('url');
  return (
    <FormScreen
      title={t(lecture ? 'edit' : 'new')}
      submitLabel={t('common:save')}
      form={form}
      action={
        lecture && (
          <IconButton label={t('remove.label')} icon={Trash} disabled={removing} onPress={remove} />
        )
      }>
      <Field label={t('form.title')} {...form.text('title', 'date')} />
      <DateField label={t('form.date')} {...form.text('date', 'linkText')} />
      <Field
        label={t('form.linkText')}
        hint={t('form.linkTextHint')}
        {...form.text('linkText', 'url')}
      />
      <Field
        label={t('form.url')}
        hint={t('form.urlHint')}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...address}
        error={address.error && t('form.urlProblem')}
      />
    </FormScreen>
  );
}
