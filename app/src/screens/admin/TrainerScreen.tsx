import UserX from 'lucide-react-native/icons/user-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {ServerRead} from '../../components/ServerRead';
import {EmptyState} from '../../components/States';
import {Text} from '../../components/Text';
import {useStaff} from '../../hooks/trainers';
import type {ScreenProps} from '../../navigation/routes';
import {TrainerActions} from './components/TrainerActions';
import {TrainerSummary} from './components/TrainerSummary';
import {useAdminOnly} from './useAdminOnly';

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
            </>
          );
        }}
      </ServerRead>
    </Screen>
  );
}
