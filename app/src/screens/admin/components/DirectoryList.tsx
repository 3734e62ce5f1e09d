import type {DirectoryEntry, DirectoryFilter} from '@plumbline/core';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {IconButton} from '../../../components/Button';
import {CardList} from '../../../components/CardList';
import {Row} from '../../../components/Row';
import {ServerRead} from '../../../components/ServerRead';
import {EmptyState, Skeleton} from '../../../components/States';
import {useDirectory} from '../../../hooks/directory';
import {useKnownStaff} from '../../../hooks/trainers';
import {useNavigate} from '../../../navigation/useNavigate';
import {StatusChip} from '../../clients/components/StatusChip';

export function DirectoryList({
  filter,
  onReassign,
}: {
  filter: DirectoryFilter;
  onReassign: (client: DirectoryEntry) => void;
}): ReactNode {
  const {t} = useTranslation('admin');
  const navigation = useNavigate();
  const staff = useKnownStaff();
  const directory = useDirectory(filter);
  const isFiltered = Object.values(filter).some(Boolean);
  const emptyWords = isFiltered ? 'clients:noMatch' : 'noClients';

  const rowOf = (client: DirectoryEntry): ReactNode => (
    <Row
      singleLine
      leading={<Avatar name={client.name} />}
      title={client.name}
      detail={staff.find(({id}) => id === client.trainerId)?.displayName}
      trailing={<StatusChip status={client.status} />}
      onPress={() => navigation.navigate('ClientDetail', {clientId: client.id})}
      controls={
        staff.length > 1 && (
          <View className="-mr-2.5">
            <IconButton
              variant="link"
              icon={ArrowRightLeft}
              label={t('reassign.title', {name: client.name})}
              onPress={() => onReassign(client)}
            />
          </View>
        )
      }
    />
  );

  return (
    <ServerRead query={directory}>
      {clients => (
        <CardList
          items={clients}
          keyOf={({id}) => id}
          renderRow={rowOf}
          onEndReached={() => {
            if (directory.hasNextPage && !directory.isFetchingNextPage)
              void directory.fetchNextPage();
          }}
          footer={
            directory.isFetchingNextPage ? (
              <View className="pt-2.5">
                <Skeleton rows={1} />
              </View>
            ) : undefined
          }
          empty={
            <EmptyState
              icon={isFiltered ? SearchX : Users}
              tone="neutral"
              title={t(`${emptyWords}.title`)}
              message={t(`${emptyWords}.message`)}
            />
          }
        />
      )}
    </ServerRead>
  );
}
