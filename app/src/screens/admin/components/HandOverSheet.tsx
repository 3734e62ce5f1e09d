import {isStayingOn} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {ServerRead} from '../../../components/ServerRead';
import {Sheet} from '../../../components/Sheet';
import {Notice} from '../../../components/States';
import {Text} from '../../../components/Text';
import {Toggle} from '../../../components/Toggles';
import {useStaff} from '../../../hooks/trainers';
import {useForm} from '../../../hooks/useForm';
import {TrainerChoice} from './TrainerChoice';

interface Props {
  title: string;
  message: string;
  action: string;
  destructive?: boolean;
  /** Who has the clients now. */
  fromId: string;
  onHandOver: (trainerId: string) => Promise<void>;
  /** Offers to go ahead and leave the clients where they are. */
  onSkip?: () => Promise<void>;
  onClose: () => void;
}

/** Asks which colleague takes over one client, or all of a trainer's. */
export function HandOverSheet({
  title,
  message,
  action,
  destructive = false,
  fromId,
  onHandOver,
  onSkip,
  onClose,
}: Props): ReactNode {
  const {t} = useTranslation('admin');
  const staff = useStaff();
  const form = useForm({
    initialValues: {moves: true, trainerId: ''},
    check: ({moves, trainerId}) =>
      moves && !trainerId
        ? {problems: {trainerId: 'admin:receiver.choose'}}
        : {value: moves ? trainerId : null},
    onSubmit: async trainerId => {
      await (trainerId ? onHandOver(trainerId) : onSkip?.());
      onClose();
    },
  });

  return (
    <Sheet
      title={title}
      onClose={onClose}
      dock={
        <Button
          className="flex-1"
          variant={destructive ? 'danger' : 'primary'}
          label={action}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <Text colour="soft">{message}</Text>
      <Notice tone="severe" text={form.failure} />
      {onSkip && (
        <Toggle label={t('receiver.now')} detail={t('receiver.orLater')} {...form.field('moves')} />
      )}
      {form.values.moves && (
        <ServerRead query={staff}>
          {members => {
            const receivers = members.filter(member => member.id !== fromId && isStayingOn(member));
            return receivers.length === 0 ? (
              <Notice text={t('receiver.nobody')} />
            ) : (
              <TrainerChoice
                label={t('receiver.to')}
                trainers={receivers}
                {...form.field('trainerId')}
              />
            );
          }}
        </ServerRead>
      )}
    </Sheet>
  );
}
