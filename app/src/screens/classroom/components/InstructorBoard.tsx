import {classComparisons, classMarks} from '@plumbline/core';
import FileDown from 'lucide-react-native/icons/file-down';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {useConfirm} from '../../../components/Confirm';
import {PagedRows} from '../../../components/PagedRows';
import {Row} from '../../../components/Row';
import {EmptyState} from '../../../components/States';
import {Text} from '../../../components/Text';
import {showFailure} from '../../../components/toast';
import {useClassCommands, type LiveBoard} from '../../../hooks/classes';
import {useClassWords} from '../useClassWords';
import {CodeCard} from './CodeCard';
import {Comparisons} from './Comparisons';
import {MeasureButton} from './MeasureButton';
import {SubjectsCard} from './SubjectsCard';

export function InstructorBoard({board}: {board: LiveBoard}): ReactNode {
  const {t} = useTranslation('classroom');
  const words = useClassWords();
  const {session, students} = board;
  const [newest, ...older] = classComparisons(board);
  const names = students.map(({name}) => name).join(', ');
  return (
    <>
      {session.open && <CodeCard board={board} />}
      {newest ? (
        <Comparisons session={session} comparisons={[newest, ...older]} />
      ) : (
        <EmptyState
          icon={Hourglass}
          title={t(session.open ? 'board.waitingTitle' : 'board.nothingSubmitted')}
          message={
            session.open ? t(names ? 'board.joined' : 'board.nobodyYet', {names}) : undefined
          }
        />
      )}
      {session.open && <SubjectsCard session={session} />}
      {!session.open && newest && students.length > 0 && (
        <Card title={t('marks.title')}>
          <PagedRows
            items={classMarks(students, [newest, ...older])}
            renderRow={({student, submitted, meanError}) => (
              <Row
                key={student.id}
                title={student.name}
                detail={t('marks.submitted', {count: submitted})}
                trailing={
                  meanError !== null && (
                    <Text variant="heading">{words.figure(meanError, 'deg')}</Text>
                  )
                }
              />
            )}
          />
        </Card>
      )}
    </>
  );
}

export function InstructorDock({board}: {board: LiveBoard}): ReactNode {
  const {t} = useTranslation('classroom');
  const confirm = useConfirm();
  const {close, shareMarks} = useClassCommands();
  const {session} = board;
  if (!session.open) {
    return (
      <Button
        className="flex-1"
        icon={FileDown}
        label={t('marks.export')}
        onPress={() => shareMarks(session).catch(showFailure)}
      />
    );
  }

  async function closeAfterAsking(): Promise<void> {
    const question = {
      title: t('close.title'),
      message: t('close.message'),
      action: t('close.action'),
      destructive: true,
    };
    if (await confirm(question)) await close(session.id).catch(showFailure);
  }
  return (
    <>
      <Button
        className="flex-1"
        variant="tinted"
        label={t('close.action')}
        onPress={closeAfterAsking}
      />
      <MeasureButton board={board} />
    </>
  );
}
