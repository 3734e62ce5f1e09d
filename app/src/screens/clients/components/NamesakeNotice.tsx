import {personKeyOf, type Client} from '@plumbline/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/States';
import {useCharts, useDeletedCharts} from '../../../hooks/clients';
import {useNavigate} from '../../../navigation/useNavigate';

/** Warns when a client already has this name and birthday. Two such people do exist, so it forbids nothing. */
export function NamesakeNotice(typed: Pick<Client, 'id' | 'name' | 'birthDate'>): ReactNode {
  const {t} = useTranslation('media');
  const navigation = useNavigate();
  const namesake = [...useCharts(), ...useDeletedCharts()].find(
    ({client}) =>
      client.id !== typed.id &&
      client.birthDate === typed.birthDate &&
      personKeyOf(client) === personKeyOf(typed),
  )?.client;
  if (!namesake) return null;
  const {id: clientId, deletedAt} = namesake;
  return (
    <Notice
      tone="mild"
      icon={TriangleAlert}
      text={t(deletedAt ? 'namesake.deleted' : 'namesake.current')}>
      {!deletedAt && (
        <Button
          variant="link"
          label={t('namesake.open')}
          onPress={() => navigation.push('ClientDetail', {clientId})}
        />
      )}
    </Notice>
  );
}
