import {
  nameInQuery,
  searchTerms,
  searchTextOf,
  type Client,
  type ClientStatus,
} from '@plumbline/core';
import {partition} from 'es-toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import {memo, useDeferredValue, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {CardList} from '../../../components/CardList';
import {Row} from '../../../components/Row';
import {SearchField} from '../../../components/SearchField';
import {Segmented} from '../../../components/Segmented';
import {EmptyState} from '../../../components/States';
import {useCharts} from '../../../hooks/clients';
import {perRecord} from '../../../lib/perRecord';
import {useClientFacts} from '../useClientFacts';
import {useStatusOf} from '../useStatusOf';
import {NoClients} from './NoClients';
import {StatusChip} from './StatusChip';

const FILTERS = ['all', 'active', 'lapsed'] as const;
const FIRST_SCREENFUL = 10;

const searchTextFor = perRecord(searchTextOf);

interface Props {
  onChoose: (clientId: string) => void;
  /** Nobody matches, and the user wants to add the person whom they searched for. */
  onNew: (name: string) => void;
}

// A row that survives a keystroke is not drawn again.
const ClientRow = memo(function ClientRow({
  client,
  status,
  onChoose,
}: Pick<Props, 'onChoose'> & {client: Client; status: ClientStatus}) {
  return (
    <Row
      singleLine
      leading={<Avatar name={client.name} />}
      title={client.name}
      detail={useClientFacts()(client)}
      trailing={<StatusChip status={status} />}
      onPress={() => onChoose(client.id)}
    />
  );
});

/** The user's clients under a search box and a filter. */
export function ClientFinder({onChoose, onNew}: Props): ReactNode {
  const {t} = useTranslation('clients');
  const charts = useCharts();
  const statusOf = useStatusOf();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  // A keystroke draws only the rows in sight; the rest follow when there is time.
  const isSettled = useDeferredValue(filter + query) === filter + query;

  // The search text opens with the folded name, so it sorts the list too.
  const listings = useMemo(
    () =>
      charts
        .map(chart => ({chart, searchText: searchTextFor(chart.client)}))
        .sort((a, b) => (a.searchText < b.searchText ? -1 : 1)),
    [charts],
  );
  if (charts.length === 0) return <NoClients title={t('empty.title')} />;

  const terms = searchTerms(query);
  const matches = listings.filter(
    ({chart, searchText}) =>
      terms.every(term => searchText.includes(term)) &&
      (filter === 'all' || statusOf(chart) === filter),
  );

  // A match in the name comes before one in the phone or the notes.
  const shown = partition(matches, ({searchText}) =>
    terms.every(term => searchText.indexOf(term) < searchText.indexOf('\n')),
  ).flat();

  return (
    <>
      <Card>
        <SearchField label={t('search')} value={query} onChange={setQuery} />
        <Segmented
          label={t('filter')}
          value={filter}
          onChange={setFilter}
          options={FILTERS.map(value => ({value, label: t(`status.${value}`)}))}
        />
      </Card>
      <CardList
        items={isSettled ? shown : shown.slice(0, FIRST_SCREENFUL)}
        keyOf={({chart}) => chart.client.id}
        empty={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('noMatch.title')}
            message={t('noMatch.message')}
            action={{label: t('new'), onPress: () => onNew(nameInQuery(query))}}
          />
        }
        renderRow={({chart}) => (
          <ClientRow client={chart.client} status={statusOf(chart)} onChoose={onChoose} />
        )}
      />
    </>
  );
}
