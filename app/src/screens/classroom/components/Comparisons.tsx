import {
  classAgreement,
  classTolerance,
  type ClassBoard,
  type ClassComparison,
  type ClassEntry,
} from '@plumbline/core';
import {compact, orderBy, sortBy} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {PagedRows} from '../../../components/PagedRows';
import {Row, Rows} from '../../../components/Row';
import {Select} from '../../../components/Select';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useClassWords} from '../useClassWords';
import {DotPlot} from './DotPlot';
import {EntryFigure} from './EntryFigure';

const LATEST_SHOWN = 3;

interface Props {
  session: ClassBoard['session'];
  comparisons: [ClassComparison, ...ClassComparison[]];
}

/** One measurement at a time. It stays put while values for others arrive, and those show below it. */
export function Comparisons({session, comparisons}: Props): ReactNode {
  const {t} = useTranslation('classroom');
  const format = useFormat();
  const words = useClassWords();
  const [chosenId, choose] = useState(comparisons[0].id);
  const chosen = comparisons.find(({id}) => id === chosenId) ?? comparisons[0];
  const {key, unit, reference, entries, missing} = chosen;

  const titleOf = (measured: ClassComparison): string =>
    `${words.measurement(measured)} · ${words.subject(measured.subject)}`;
  const agreeing = entries.filter(
    ({difference}) => classAgreement(key, difference ?? 0) === 'good',
  ).length;
  const caption = compact([
    words.subject(chosen.subject),
    reference === null
      ? session.open && t('board.noReference')
      : t('board.yours', {value: words.figure(reference, unit)}),
    reference !== null &&
      entries.length > 0 &&
      t('board.within', {
        agreeing,
        total: entries.length,
        tolerance: words.figure(classTolerance(key), unit),
      }),
  ]).join(' · ');

  const others = comparisons
    .filter(other => other !== chosen)
    .flatMap(other => other.entries.map(entry => ({...entry, other})));
  const rowOf = (entry: ClassEntry, detail: string, onPress?: () => void): ReactNode => (
    <Row
      key={entry.authorId + detail}
      leading={<Avatar name={entry.student.name} />}
      title={entry.student.name}
      detail={detail}
      trailing={<EntryFigure entry={entry} />}
      onPress={onPress}
    />
  );
  const submissionRows = compact([
    ...entries.map(entry =>
      rowOf(
        entry,
        compact([
          format.time(entry.submittedAt),
          entry.attempts > 1 && t('board.attempt', {count: entry.attempts}),
        ]).join(' · '),
      ),
    ),
    missing.length > 0 && (
      <Row
        key="missing"
        title={t(session.open ? 'board.missing' : 'board.missed')}
        detail={missing.map(({name}) => name).join(', ')}
      />
    ),
    session.studentCount === 0 && (
      <Row
        key="nobody"
        title={t(session.open ? 'board.waitingTitle' : 'board.nothingSubmitted')}
        detail={session.open && t('board.nobodyYet')}
      />
    ),
  ]);

  return (
    <>
      <Card title={comparisons.length > 1 ? undefined : words.measurement(chosen)}>
        {comparisons.length > 1 && (
          <Select
            hideLabel
            label={t('board.measurement')}
            value={chosen.id}
            onChange={choose}
            options={sortBy(
              comparisons.map(other => ({value: other.id, label: titleOf(other)})),
              ['label'],
            )}
          />
        )}
        <Text variant="caption">{caption}</Text>
        <DotPlot comparison={chosen} label={caption} />
      </Card>
      <Card
        title={t('board.submissions')}
        action={<Text variant="caption">{t('students', {count: session.studentCount})}</Text>}>
        <PagedRows items={submissionRows} pageSize={Infinity} renderRow={row => row} />
      </Card>
      {session.open && others.length > 0 && (
        <Card title={t('board.others')}>
          <Rows>
            {orderBy(others, ['submittedAt'], ['desc'])
              .slice(0, LATEST_SHOWN)
              .map(entry => rowOf(entry, titleOf(entry.other), () => choose(entry.other.id)))}
          </Rows>
        </Card>
      )}
    </>
  );
}
