import {checkInput, pastDaySchema, type Subject} from '@plumbline/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Card} from '../../../components/Card';
import {useConfirm} from '../../../components/Confirm';
import {DateField} from '../../../components/DateField';
import {Dialog} from '../../../components/Dialog';
import {Row, Rows} from '../../../components/Row';
import {showToast} from '../../../components/toast';
import {useSave} from '../../../hooks/clients';
import {useToday} from '../../../hooks/me';
import {useForm} from '../../../hooks/useForm';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../navigation/useNavigate';

function DateDialog({
  subject: {client, assessment},
  onClose,
}: {
  subject: Subject;
  onClose: () => void;
}): ReactNode {
  const {t} = useTranslation('analysis');
  const save = useSave();
  const today = useToday();
  const form = useForm({
    initialValues: {date: assessment.date},
    check: values =>
      checkInput(z.object({date: pastDaySchema(today, client.birthDate, 'before_birth')}), values),
    onSubmit: async fields =>
      (await save(client.id, {op: 'patch', resource: 'assessments', id: assessment.id, fields})) &&
      onClose(),
  });
  return (
    <Dialog
      title={t('date.title')}
      message={t('date.hint')}
      onClose={onClose}
      action={{label: t('common:save'), busy: form.isSubmitting, onPress: form.submit}}>
      <DateField hideLabel label={t('date.title')} {...form.text('date')} />
    </Dialog>
  );
}

/** What only an assessment's author can do to it as a whole. */
export function ManageCard({subject}: {subject: Subject}): ReactNode {
  const {t} = useTranslation('analysis');
  const format = useFormat();
  const navigation = useNavigate();
  const confirm = useConfirm();
  const save = useSave();
  const [isDating, setDating] = useState(false);
  const {id, clientId, date} = subject.assessment;

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t('delete.title'),
      message: t('delete.message'),
      action: t('common:delete'),
      destructive: true,
    });
    if (!sure) return;
    navigation.goBack();
    if (await save(clientId, {op: 'delete', resource: 'assessments', id}))
      showToast(t('delete.done'));
  }

  return (
    <Card>
      <Rows>
        <Row
          icon={CalendarDays}
          title={t('date.title')}
          detail={format.day(date, 'date')}
          onPress={() => setDating(true)}
        />
        <Row icon={Trash} destructive title={t('delete.action')} onPress={remove} />
      </Rows>
      {isDating && <DateDialog subject={subject} onClose={() => setDating(false)} />}
    </Card>
  );
}
