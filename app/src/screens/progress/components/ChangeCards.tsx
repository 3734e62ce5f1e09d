import type {SpecialTestResult, VisitComparison} from '@plumbline/core';
import {groupBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {PagedRows} from '../../../components/PagedRows';
import {sidedName} from '../../special/wording';
import {useTrendWords} from '../useTrendWords';
import {PairRow} from './PairRow';

/** A card for each kind of assessment. */
export function ChangeCards({figures, specialTests}: Omit<VisitComparison, 'photos'>): ReactNode {
  const {t} = useTranslation();
  const {wordsOf} = useTrendWords();
  const resultWords = ({result, pain}: SpecialTestResult): string =>
    result === 'pos' ? t('progress:compare.positive', {pain}) : t('special:results.neg');
  return (
    <>
      {Object.entries(groupBy(figures, ({either}) => either.assessment.type)).map(
        ([type, pairs]) => (
          <Card key={type} title={t(`assessments:types.${type}`)}>
            <PagedRows
              items={pairs}
              renderRow={pair => {
                const {id, before, after, either} = pair;
                const {name, change} = wordsOf(either);
                return (
                  <PairRow
                    key={id}
                    title={sidedName(name, either.side, t)}
                    pair={pair}
                    valueWords={figure => wordsOf(figure).value}
                    change={before && after && change(after.value - before.value)}
                  />
                );
              }}
            />
          </Card>
        ),
      )}
      {specialTests.length > 0 && (
        <Card title={t('assessments:types.special')}>
          <PagedRows
            items={specialTests}
            renderRow={pair => (
              <PairRow
                key={pair.id}
                title={sidedName(
                  t(`special:tests.${pair.either.testName}.name`),
                  pair.either.side,
                  t,
                )}
                pair={pair}
                valueWords={resultWords}
              />
            )}
          />
        </Card>
      )}
    </>
  );
}
