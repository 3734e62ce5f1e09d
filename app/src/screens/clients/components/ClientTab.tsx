import {statusOf, type Bundle} from '@plumbline/core';
import Pencil from 'lucide-react-native/icons/pencil';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useFacility, useToday} from '../../../hooks/me';
import {useNavigate} from '../../../navigation/useNavigate';
import {useClientFacts} from '../useClientFacts';

/** The frame of each of a client's six tabs. `action` stands beside the Edit button. */
export function ClientTab({
  bundle,
  action,
  children,
}: PropsWithChildren<{bundle: Bundle; action?: ReactNode}>): ReactNode {
  const {t} = useTranslation('clients');
  const navigation = useNavigate();
  const factsOf = useClientFacts();
  const {client} = bundle;
  const status = statusOf(bundle, useFacility().timeZone, useToday());
  return (
    <Screen
      title={client.name}
      action={
        <>
          {action}
          <IconButton
            label={t('edit')}
            icon={Pencil}
            onPress={() => navigation.navigate('ClientForm', {clientId: client.id})}
          />
        </>
      }>
      <Card className="flex-row items-center">
        <Avatar name={client.name} size={52} />
        <View className="flex-1 gap-1.5">
          <Text variant="strong">{factsOf(client)}</Text>
          <View className="flex-row flex-wrap gap-1.5">
            <Chip label={t(`status.${status}`)} tone={status === 'active' ? 'good' : 'neutral'} />
          </View>
        </View>
      </Card>
      {children}
    </Screen>
  );
}
