import {partition} from 'es-toolkit';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTransition, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {useConfirm} from '../../components/Confirm';
import {PagedRows} from '../../components/PagedRows';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/States';
import {showFailure} from '../../components/toast';
import {useSyncStatus} from '../../hooks/sync';
import {useSession} from '../../session/contexts';
import type {OutboxEntry} from '../../sync/outboxEntry';
import {UnsentFilesCard} from '../media/components/UnsentFilesCard';
import {EntryRow} from './components/EntryRow';
import {FetchProgress} from './components/FetchProgress';
import {useSyncHeadline} from './useSyncHeadline';

export function SyncScreen(): ReactNode {
  const {t} = useTranslation('sync');
  const {engine, sendAll} = useSession();
  const confirm = useConfirm();
  const [syncing, startSyncing] = useTransition();
  const {label, explanation, icon, tone} = useSyncHeadline();
  const {outbox, stuckLanes} = useSyncStatus(status => status);
  const [refused, waiting] = partition(outbox, ({state}) => state === 'refused');

  const rowOf = (entry: OutboxEntry): ReactNode => (
    <EntryRow key={entry.id} entry={entry} stuck={stuckLanes.includes(entry.lane)} />
  );

  async function dismissRefused(): Promise<void> {
    if (
      !(await confirm({
        title: t('dismissAll.title'),
        message: t('dismissAll.message'),
        action: t('dismissAll.action'),
        destructive: true,
      }))
    )
      return;
    await Promise.all(refused.map(engine.discard)).catch(showFailure);
  }

  return (
    <Screen
      title={t('title')}
      dock={
        <Button
          className="flex-1"
          icon={RefreshCw}
          label={t('syncNow')}
          busy={syncing}
          onPress={() => startSyncing(sendAll)}
        />
      }>
      <EmptyState icon={icon} tone={tone} title={label} message={explanation} />
      <FetchProgress />
      {refused.length > 0 && (
        <Card
          title={t('refused')}
          action={
            <Button variant="link" label={t('dismissAll.action')} onPress={dismissRefused} />
          }>
          <PagedRows items={refused} renderRow={rowOf} />
        </Card>
      )}
      {waiting.length > 0 && (
        <Card title={t('waiting')}>
          <PagedRows items={waiting} renderRow={rowOf} />
        </Card>
      )}
      <UnsentFilesCard />
    </Screen>
  );
}
