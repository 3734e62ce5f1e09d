import {REGIONS, specialTestsDone, tallyClusters, type Subject} from '@plumbline/core';
import {orderBy} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Row, Rows} from '../../../components/Row';
import {sidedName} from '../wording';
import {ClustersCard} from './ClustersCard';

export function SpecialResults({subject}: {subject: Subject}): ReactNode {
  const {t} = useTranslation('special');
  const done = orderBy(specialTestsDone(subject.body), ['result'], ['desc']);
  const tested = REGIONS.filter(region => done.some(result => result.region === region));
  return (
    <>
      <ClustersCard tallies={tallyClusters(done)} />
      {tested.map(region => (
        <Card key={region} title={t(`common:regions.${region}`)}>
          <Rows>
            {done
              .filter(result => result.region === region)
              .map(({key, testName, side, result, pain}) => (
                <Row
                  key={key}
                  title={sidedName(t(`tests.${testName}.name`), side, t)}
                  detail={pain > 0 && t('pain.score', {pain})}
                  trailing={
                    <Chip
                      label={t(`results.${result}`)}
                      tone={result === 'pos' ? 'moderate' : 'good'}
                    />
                  }
                />
              ))}
          </Rows>
        </Card>
      ))}
    </>
  );
}
