import type {DirectoryEntry} from '@plumbline/core';
import {debounce} from 'es-toolkit';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import {Segmented} from '../../components/Segmented';
import {showToast} from '../../components/toast';
import {useStaffCommands} from '../../hooks/trainers';
import type {ScreenProps} from '../../navigation/routes';
import {DirectoryList} from './components/DirectoryList';
import {HandOverSheet} from './components/HandOverSheet';
import {TrainerFilter, useTrainerFilter} from './components/TrainerFilter';
import {useAdminOnly} from './useAdminOnly';

const STATUSES = ['all', 'active', 'lapsed'] as const;
const TYPING_PAUSE_MS = 200;

export function FacilityClientsScreen({route}: ScreenProps<'FacilityClients'>): ReactNode {
  const {t} = useTranslation('admin');
  const {reassign} = useStaffCommands();
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  const searchSoon = useMemo(() => debounce(setSearch, TYPING_PAUSE_MS), []);
  const [status, setStatus] = useState<(typeof STATUSES)[number]>('all');
  const [trainerId, setTrainerId] = useTrainerFilter(route.params?.trainerId);
  const [moving, setMoving] = useState<DirectoryEntry>();
  useAdminOnly();

  return (
    <Screen scrolls={false} title={t('settings:more.FacilityClients')}>
      <Card>
        <SearchField
          label={t('clients:search')}
          value={typed}
          onChange={text => {
            setTyped(text);
            searchSoon(text.trim());
          }}
        />
        <Segmented
          label={t('clients:filter')}
          value={status}
          onChange={setStatus}
          options={STATUSES.map(value => ({value, label: t(`clients:status.${value}`)}))}
        />
        <TrainerFilter trainerId={trainerId} onChange={setTrainerId} />
      </Card>
      <DirectoryList
        filter={{search, trainerId, status: status === 'all' ? undefined : status}}
        onReassign={setMoving}
      />
      {moving && (
        <HandOverSheet
          title={t('reassign.title', {name: moving.name})}
          message={t('hand-over.message')}
          action={t('reassign.action')}
          fromId={moving.trainerId}
          onHandOver={toId => reassign(moving.id, toId).then(() => showToast(t('reassign.done')))}
          onClose={() => setMoving(undefined)}
        />
      )}
    </Screen>
  );
}
