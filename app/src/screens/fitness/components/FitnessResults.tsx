import {
  fitnessResults,
  gradeFitnessTest,
  previousMeasurements,
  type Bundle,
  type Subject,
} from '@plumbline/core';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Rows} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {LevelCard} from './LevelCard';
import {ResultRow, type ComparedResult} from './ResultRow';
import {SeniorCard} from './SeniorCard';

function comparedResults(bundle: Bundle, subject: Subject): ComparedResult[] {
  const before = previousMeasurements(bundle, subject.assessment);
  return fitnessResults(subject).map(result => {
    const previous = before.get(result.test);
    const earlier = previous ? gradeFitnessTest({...result, value: previous.value}).position : null;
    return {...result, previous, earlier};
  });
}

export function FitnessResults({bundle, subject}: {bundle: Bundle; subject: Subject}): ReactNode {
  const {t} = useTranslation('fitness');
  const results = useMemo(() => comparedResults(bundle, subject), [bundle, subject]);
  if (results.length === 0) return null;
  return (
    <>
      <LevelCard results={results} />
      <Card title={t('result.tests')}>
        <Rows>
          {results.map(result => (
            <ResultRow key={result.test} result={result} />
          ))}
        </Rows>
        {results.some(({earlier}) => earlier !== null) && (
          <Text variant="caption">{t('result.barKey')}</Text>
        )}
      </Card>
      <SeniorCard results={results} />
    </>
  );
}
