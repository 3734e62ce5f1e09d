import {
  checkInput,
  practiceSubjectKey,
  practiceSubjectSchema,
  type ClassSession,
} from '@plumbline/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Avatar} from '../../../components/Avatar';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Dialog} from '../../../components/Dialog';
import {Field} from '../../../components/Field';
import {Row, Rows} from '../../../components/Row';
import {Notice} from '../../../components/States';
import {Text} from '../../../components/Text';
import {showFailure, showToast} from '../../../components/toast';
import {useClassCommands} from '../../../hooks/classes';
import {useForm} from '../../../hooks/useForm';

function AddSubject({
  session: {id, subjects},
  onClose,
}: {
  session: ClassSession;
  onClose: () => void;
}): ReactNode {
  const {t} = useTranslation('classroom');
  const {listSubjects} = useClassCommands();
  const isNew = (name: string): boolean =>
    !subjects.map(practiceSubjectKey).includes(practiceSubjectKey(name));
  const form = useForm({
    initialValues: {name: ''},
    check: values =>
      checkInput(
        z.object({name: practiceSubjectSchema.min(1).refine(isNew, 'classroom:subjects.listed')}),
        values,
      ),
    onSubmit: ({name}) => listSubjects(id, [...subjects, name]).then(onClose),
  });
  return (
    <Dialog
      title={t('subjects.add')}
      onClose={onClose}
      action={{label: t('common:add'), busy: form.isSubmitting, onPress: form.submit}}>
      <Notice tone="severe" text={form.failure} />
      <Field autoFocus label={t('subjects.name')} autoCapitalize="words" {...form.text('name')} />
    </Dialog>
  );
}

export function SubjectsCard({session}: {session: ClassSession}): ReactNode {
  const {t} = useTranslation('classroom');
  const {listSubjects} = useClassCommands();
  const [adding, setAdding] = useState(false);
  const {id, subjects} = session;

  async function remove(name: string): Promise<void> {
    await listSubjects(
      id,
      subjects.filter(other => other !== name),
    );
    showToast(t('subjects.removed', {name}), () => listSubjects(id, subjects).catch(showFailure));
  }

  return (
    <Card
      title={t('subjects.title')}
      action={
        <IconButton
          variant="link"
          icon={Plus}
          label={t('subjects.add')}
          onPress={() => setAdding(true)}
        />
      }>
      {subjects.length === 0 ? (
        <Text colour="soft">{t('subjects.empty')}</Text>
      ) : (
        <Rows>
          {subjects.map(name => (
            <Row
              key={name}
              leading={<Avatar name={name} />}
              title={name}
              controls={
                <IconButton
                  variant="bare"
                  icon={X}
                  label={t('subjects.remove', {name})}
                  onPress={() => remove(name).catch(showFailure)}
                />
              }
            />
          ))}
        </Rows>
      )}
      {adding && <AddSubject session={session} onClose={() => setAdding(false)} />}
    </Card>
  );
}
