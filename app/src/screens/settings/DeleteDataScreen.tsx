import {belongsTo, deletionRequestSchema, idSchema, isStayingOn} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {PasswordField} from '../../components/PasswordField';
import {Screen} from '../../components/Screen';
import {ServerRead} from '../../components/ServerRead';
import {Notice} from '../../components/States';
import {useAccount} from '../../hooks/account';
import {useMe} from '../../hooks/me';
import {useStaff} from '../../hooks/trainers';
import {TrainerChoice} from '../admin/components/TrainerChoice';
import {WhatGoes} from './components/WhatGoes';
import {useSettingsForm} from './useSettingsForm';

const withSuccessorSchema = deletionRequestSchema.extend({successorId: idSchema});

export function DeleteDataScreen(): ReactNode {
  const {t} = useTranslation('settings');
  const {profile} = useMe();
  const staff = useStaff();
  const isAdmin = belongsTo(profile, 'admin');
  // Undefined for an admin until the staff is known, as that decides whether the facility goes too.
  const successors = isAdmin
    ? staff.data?.filter(member => member.id !== profile.id && isStayingOn(member))
    : [];
  const form = useSettingsForm({
    initialValues: {password: '', successorId: null as string | null},
    schema: successors?.length ? withSuccessorSchema : deletionRequestSchema,
    save: useAccount().requestDeletion,
    news: t('deletion.requested'),
  });

  if (!successors) {
    return (
      <Screen title={t('deletion.title')}>
        <ServerRead query={staff}>{() => null}</ServerRead>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('deletion.title')}
      dock={
        <Button
          className="flex-1"
          variant="danger"
          label={t('deletion.action')}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <WhatGoes closesFacility={isAdmin && successors.length === 0} />
      <Card>
        {successors.length > 0 && (
          <TrainerChoice
            label={t('deletion.successor')}
            hint={t('deletion.successorHint')}
            trainers={successors}
            {...form.field('successorId')}
          />
        )}
        <PasswordField label={t('deletion.password')} {...form.text('password')} />
        <Notice tone="severe" text={form.failure} />
      </Card>
    </Screen>
  );
}
