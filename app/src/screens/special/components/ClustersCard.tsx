import type {ClusterTally} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Row, Rows} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {sidedName} from '../wording';

export function ClustersCard({tallies}: {tallies: ClusterTally[]}): ReactNode {
  const {t} = useTranslation('special');
  if (tallies.length === 0) return null;
  return (
    <Card title={t('clusters.title')}>
      <Rows>
        {tallies.map(
          ({cluster: {key, tests, threshold}, side, positive, negative, notDone, verdict}) => (
            <Row
              key={key + side}
              title={sidedName(t(`clusters.names.${key}`), side, t)}
              detail={
                <>
                  <Text variant="label">
                    {t('clusters.positives', {positive, total: tests.length})}
                  </Text>
                  {`\n${t('clusters.rest', {negative, notDone, threshold})}`}
                </>
              }
              trailing={
                <Chip
                  label={t(`clusters.${verdict}`)}
                  tone={verdict === 'met' ? 'moderate' : 'neutral'}
                />
              }
            />
          ),
        )}
      </Rows>
    </Card>
  );
}
