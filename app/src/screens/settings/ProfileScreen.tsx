import {profilePatchSchema} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Field} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {Text} from '../../components/Text';
import {useAccount} from '../../hooks/account';
import {useMe} from '../../hooks/me';
import {useSettingsForm} from './useSettingsForm';

export function ProfileScreen(): ReactNode {
  const {t} = useTranslation('settings');
  const {displayName, email} = useMe().profile;
  const form = useSettingsForm({
    initialValues: {displayName},
    schema: profilePatchSchema,
    save: useAccount().changeProfile,
  });
  return (
    <FormScreen title={t('profile.title')} submitLabel={t('common:save')} form={form}>
      <View className="items-center gap-2 py-2">
        <Avatar name={form.values.displayName} size={72} />
        <Text colour="soft" className="max-w-full text-center">
          {email}
        </Text>
      </View>
      <Field
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        autoCapitalize="words"
        autoComplete="name"
        {...form.text('displayName')}
      />
    </FormScreen>
  );
}
