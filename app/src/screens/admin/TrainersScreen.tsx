import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useDeferredValue, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Columns} from '../../components/Columns';
import {Icon} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {ServerRead} from '../../components/ServerRead';
import {EmptyState} from '../../components/States';
import {useStaff} from '../../hooks/trainers';
import type {ScreenProps} from '../../navigation/routes';
import {InviteDialog, OpenInvitesCard} from './components/Invites';
import {TrainerSummary} from './components/TrainerSummary';
import {useAdminOnly} from './useAdminOnly';

/** Enough to fill a phone. A large staff's other cards are drawn a moment later. */
const FIRST_CARDS = 6;

export function TrainersScreen({navigation}: ScreenProps<'Trainers'>): ReactNode {
  const {t} = useTranslation('admin');
  const [inviting, setInviting] = useState(false);
  const drawn = useDeferredValue(Infinity, FIRST_CARDS);
  useAdminOnly();
  return (
    <Screen
      wide
      title={t('settings:more.Trainers')}
      dock={
        <Button
          className="flex-1"
          icon={UserPlus}
          label={t('invite.action')}
          onPress={() => setInviting(true)}
        />
      }>
      <OpenInvitesCard />
      <ServerRead query={useStaff()}>
        {staff => (
          <Columns most={3}>
            {staff.slice(0, drawn).map(trainer => (
              <Pressable
                key={trainer.id}
                role="button"
                className="active:opacity-70"
                onPress={() => navigation.navigate('Trainer', {trainerId: trainer.id})}>
                <Card>
                  <TrainerSummary
                    trainer={trainer}
                    trailing={<Icon shape={ChevronRight} colour="soft" />}
                  />
                </Card>
              </Pressable>
            ))}
            {staff.length === 1 && (
              <EmptyState icon={UserPlus} title={t('alone.title')} message={t('alone.message')} />
            )}
          </Columns>
        )}
      </ServerRead>
      {inviting && <InviteDialog onClose={() => setInviting(false)} />}
    </Screen>
  );
}
