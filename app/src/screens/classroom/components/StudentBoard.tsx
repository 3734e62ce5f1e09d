import {
  classComparisons,
  classMarks,
  postureMetricOf,
  type ClassBoard,
  type ClassComparison,
} from '@plumbline/core';
import DraftingCompass from 'lucide-react-native/icons/drafting-compass';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Person} from '../../../components/Person';
import {Row, Rows} from '../../../components/Row';
import {EmptyState} from '../../../components/States';
import {useSyncStatus} from '../../../hooks/sync';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../navigation/useNavigate';
import {useStatusTone} from '../../../themes/useStatusTone';
import {useClassWords} from '../useClassWords';
import {EntryFigure} from './EntryFigure';

export function UnsentValues({code}: {code: string}): ReactNode {
  const {t} = useTranslation('classroom');
  const words = useClassWords();
  const unsent = useSyncStatus(({outbox}) =>
    outbox.flatMap(({id, lane, change, refusal}) =>
      lane === code && change.op === 'submit' ? {id, refusal, ...change.body} : [],
    ),
  );
  const tone = useStatusTone();
  if (unsent.length === 0) return null;
  return (
    <Card title={t('results.unsent')}>
      <Rows>
        {unsent.map(({id, refusal, subject, value, ...measured}) => (
          <Row
            key={id}
            title={words.measurement(measured)}
            detail={`${words.subject(subject)} · ${words.figure(value, measured.unit)}`}
            trailing={
              <Chip
                tone={refusal ? 'severe' : tone}
                label={t(refusal ? `common:refusals.${refusal.error}` : 'results.waiting')}
              />
            }
          />
        ))}
      </Rows>
    </Card>
  );
}

export function StudentBoard({board}: {board: ClassBoard}): ReactNode {
  const tone = useStatusTone();
  const {t} = useTranslation('classroom');
  const navigation = useNavigate();
  const format = useFormat();
  const words = useClassWords();
  const {session} = board;
  const comparisons = classComparisons(board);
  const meanError = classMarks(board.students, comparisons)[0]?.meanError ?? null;

  const tryAgain = ({subject, key}: ClassComparison): void =>
    navigation.navigate(postureMetricOf(key) ? 'ClassPosture' : 'ClassRom', {
      code: session.code,
      className: words.className(session),
      subject,
      measurementKey: key,
    });

  function rowOf(comparison: ClassComparison): ReactNode {
    const {
      id,
      subject,
      reference,
      unit,
      entries: [own],
    } = comparison;
    const name = words.measurement(comparison);
    const instructors =
      reference === null
        ? t('results.noReference')
        : t('results.instructor', {value: words.figure(reference, unit)});
    return (
      <Row
        key={id}
        title={name}
        detail={`${words.subject(subject)} · ${instructors}`}
        trailing={own && <EntryFigure entry={own} />}
        controls={
          session.open && (
            <IconButton
              variant="link"
              icon={RotateCcw}
              label={t('measure.again', {name})}
              onPress={() => tryAgain(comparison)}
            />
          )
        }
      />
    );
  }

  return (
    <>
      <Card>
        <Person
          name={session.instructorName}
          detail={`${t('common:roles.instructor')} · ${format.day(format.dayOf(session.createdAt))}`}
        />
      </Card>
      {comparisons.length === 0 ? (
        <EmptyState
          icon={DraftingCompass}
          title={t(session.open ? 'results.emptyTitle' : 'board.nothingSubmitted')}
          message={session.open ? t('results.emptyMessage') : undefined}
        />
      ) : (
        <Card
          title={t('results.title')}
          action={
            meanError !== null && (
              <Chip
                tone={tone}
                label={t('results.meanError', {value: words.figure(meanError, 'deg')})}
              />
            )
          }>
          <Rows>{comparisons.map(rowOf)}</Rows>
        </Card>
      )}
    </>
  );
}
