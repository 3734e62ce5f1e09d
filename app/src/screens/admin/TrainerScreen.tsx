import {monthAround} from '@plumbline/core';
import UserX from 'lucide-react-native/icons/user-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {ServerRead} from '../../components/ServerRead';
import {EmptyState} from '../../components/States';
import {Text} from '../../components/Text';
import {useToday} from '../../hooks/me';
import {useStats} from '../../hooks/stats';
import {useStaff} from '../../hooks/trainers';
import type {ScreenProps} from '../../navigation/routes';
import {HeadlineTiles} from '../stats/components/HeadlineTiles';
import {TrainerActions} from './components/TrainerActions';
import {TrainerSummary} from './components/TrainerSummary';
import {useAdminOnly} from './useAdminOnly';

function ThisMonth({trainerId}: {trainerId: string}): ReactNode {
  const {t} = useTranslation('admin');
  const query = useStats({...monthAround(useToday()), trainerId});
  return (
    <>
      <Text role="heading" aria-level={2} variant="heading" className="px-3 pt-2">
        {t('thisMonth')}
      </Text>
      <ServerRead query={query}>{stats => <HeadlineTiles stats={stats} />}</ServerRead>
    </>
  );
}

export function TrainerScreen({route}: ScreenProps<'Trainer'>): ReactNode {
  const {t} = useTranslation('admin');
  useAdminOnly();
  return (
    <Screen title={t('common:roles.trainer')}>
      <ServerRead query={useStaff()}>
        {staff => {
          const trainer = staff.find(({id}) => id === route.params.trainerId);
          if (!trainer) return <EmptyState icon={UserX} tone="neutral" title={t('trainerGone')} />;
          return (
            <>
              <Card>
                <TrainerSummary trainer={trainer} />
                <Text selectable variant="caption">
                  {t('signsInAs', {email: trainer.email})}
                </Text>
              </Card>
              <TrainerActions trainer={trainer} />
              {trainer.clientCount > 0 && <ThisMonth trainerId={trainer.id} />}
            </>
          );
        }}
      </ServerRead>
    </Screen>
  );
}
