import {RETENTION_DAYS, daysLeftToRestore} from '@plumbline/core';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {PagedRows} from '../../components/PagedRows';
import {Row} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {EmptyState, Notice, Skeleton} from '../../components/States';
import {Text} from '../../components/Text';
import {useDeletedClients} from '../../hooks/deletedClients';
import {useClientRemoval} from './useClientRemoval';

export function RecentlyDeletedScreen(): ReactNode {
  const {t} = useTranslation('clients');
  const {restore} = useClientRemoval();
  const {clients, isLoading, lacksColleagues} = useDeletedClients();
  const explanation = t('deleted.explanation', {days: RETENTION_DAYS});
  return (
    <Screen title={t('deleted.title')}>
      {lacksColleagues && <Notice text={t('deleted.ownOnly')} />}
      {clients.length === 0 ? (
        isLoading ? (
          <Skeleton />
        ) : (
          <EmptyState icon={ArchiveRestore} title={t('deleted.empty')} message={explanation} />
        )
      ) : (
        <Card>
          <Text colour="soft">{explanation}</Text>
          <PagedRows
            items={clients}
            renderRow={client => (
              <Row
                key={client.id}
                leading={<Avatar name={client.name} />}
                title={client.name}
                detail={
                  client.deletedAt &&
                  t('deleted.daysLeft', {count: daysLeftToRestore(client.deletedAt, Date.now())})
                }
                controls={
                  <Button
                    variant="link"
                    label={t('deleted.restore')}
                    spokenLabel={`${t('deleted.restore')}: ${client.name}`}
                    onPress={() => restore(client)}
                  />
                }
              />
            )}
          />
        </Card>
      )}
    </Screen>
  );
}
