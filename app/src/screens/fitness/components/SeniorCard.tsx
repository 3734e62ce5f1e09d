import {seniorStandards, type FitnessResult} from '@plumbline/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Row, Rows} from '../../../components/Row';
import {Notice} from '../../../components/States';
import {Text} from '../../../components/Text';
import {useVoice} from '../../../hooks/useVoice';
import {scoreWords} from '../scoreWords';

/** Flags for falling and for independence. Draws nothing where no test has either. */
export function SeniorCard({results}: {results: FitnessResult[]}): ReactNode {
  const voice = useVoice();
  const {t} = voice;
  const held = results.map(result => ({
    ...result,
    ...seniorStandards(result),
    name: t(`fitness:tests.${result.test}.name`),
  }));
  const falls = held.find(result => result.falls)?.falls;
  const atRisk = held.filter(({mobility}) => mobility?.met === false).map(({name}) => name);
  const rows = held.flatMap(({test, name, value, independence}) => {
    if (!independence) return [];
    const {met, limit} = independence;
    const words = scoreWords(test, voice);
    const score = words.score(value);
    return (
      <Row
        key={test}
        title={name}
        detail={
          limit === null ? score : t('fitness:senior.against', {score, limit: words.limit(limit)})
        }
        trailing={
          <Chip
            label={t(met ? 'fitness:senior.met' : 'fitness:senior.notMet')}
            tone={met ? 'good' : 'mild'}
          />
        }
      />
    );
  });
  if (!falls && rows.length === 0) return null;

  return (
    <Card title={t('fitness:senior.title')}>
      {falls?.met === true && (
        <Notice tone="good" icon={ShieldCheck} text={t('fitness:senior.noFallRisk')} />
      )}
      {falls?.met === false && (
        <Notice tone="moderate" icon={TriangleAlert} text={t('fitness:senior.fallRisk')} />
      )}
      {atRisk.length > 0 && (
        <Notice
          tone="moderate"
          icon={TriangleAlert}
          text={t('fitness:senior.mobilityRisk', {tests: atRisk.join(', ')})}
        />
      )}
      <Rows>{rows}</Rows>
      {rows.length > 0 && <Text variant="caption">{t('fitness:senior.about')}</Text>}
    </Card>
  );
}
