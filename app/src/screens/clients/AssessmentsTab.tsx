import {newestFirst, trainsClient, type Bundle} from '@plumbline/core';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {PagedRows} from '../../components/PagedRows';
import {EmptyState} from '../../components/States';
import {useMe} from '../../hooks/me';
import {useNavigate} from '../../navigation/useNavigate';
import {AssessmentRow} from '../assessments/components/AssessmentRow';
import {TrendCard} from '../progress/components/TrendCard';
import {ClientTab} from './components/ClientTab';

export function AssessmentsTab({bundle}: {bundle: Bundle}): ReactNode {
  const {t} = useTranslation('clients');
  const navigation = useNavigate();
  const {profile} = useMe();
  const clientId = bundle.client.id;
  const history = [...bundle.assessments].sort(newestFirst);
  return (
    <ClientTab bundle={bundle}>
      <TrendCard bundle={bundle} />
      {trainsClient(profile, bundle.client) && (
        <Button
          icon={ClipboardPlus}
          label={t('assessments:new')}
          onPress={() => navigation.navigate('NewAssessment', {clientId})}
        />
      )}
      {history.length === 0 ? (
        <EmptyState
          icon={ClipboardList}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      ) : (
        <Card
          title={t('history.title')}
          action={
            history.length > 1 && (
              <Button
                variant="link"
                label={t('history.compare')}
                onPress={() => navigation.navigate('Compare', {clientId})}
              />
            )
          }>
          <PagedRows
            items={history}
            inSight={4}
            renderRow={assessment => <AssessmentRow key={assessment.id} assessment={assessment} />}
          />
        </Card>
      )}
    </ClientTab>
  );
}
