import {newestFirst, type Chart} from '@plumbline/core';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Rows} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {AssessmentRow} from '../../assessments/components/AssessmentRow';

const SHOWN = 4;

export function RecentAssessments({charts}: {charts: Chart[]}): ReactNode {
  const {t} = useTranslation('home');
  const recent = useMemo(
    () =>
      charts
        .flatMap(chart => chart.assessments)
        .sort(newestFirst)
        .slice(0, SHOWN),
    [charts],
  );
  return (
    <Card title={t('recent.title')}>
      {recent.length === 0 ? (
        <Text colour="soft">{t('recent.empty')}</Text>
      ) : (
        <Rows>
          {recent.map(assessment => (
            <AssessmentRow
              key={assessment.id}
              assessment={assessment}
              clientName={charts.find(({client}) => client.id === assessment.clientId)?.client.name}
            />
          ))}
        </Rows>
      )}
    </Card>
  );
}
