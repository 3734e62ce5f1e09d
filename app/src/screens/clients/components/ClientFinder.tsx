import {
  lapsesOn,
  searchTerms,
  searchTextOf,
  type Chart,
  type Client,
  type Day,
} from '@plumbline/core';
import SearchX from 'lucide-react-native/icons/search-x';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {Card} from '../../../components/Card';
import {CardList} from '../../../components/CardList';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Row';
import {SearchField} from '../../../components/SearchField';
import {Segmented} from '../../../components/Segmented';
import {EmptyState} from '../../../components/States';
import {useCharts} from '../../../hooks/clients';
import {useFacility, useToday} from '../../../hooks/me';
import {useClientFacts} from '../useClientFacts';
import {NoClients} from './NoClients';

const FILTERS = ['all', 'active', 'lapsed'] as const;

interface Listing {
  client: Client;
  searchText: string;
  lapsesOn: Day;
}

function listingOf(chart: Chart, timeZone: string): Listing {
  return {
    client: chart.client,
    searchText: searchTextOf(chart.client),
    lapsesOn: lapsesOn(chart, timeZone),
  };
}

/** The user's clients under a search box and a filter. */
export function ClientFinder({onChoose}: {onChoose: (clientId: string) => void}): ReactNode {
  const {t} = useTranslation('clients');
  const charts = useCharts();
  const {timeZone} = useFacility();
  const today = useToday();
  const factsOf = useClientFacts();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');

  // The search text opens with the folded name, so it sorts the list too.
  const listings = useMemo(
    () =>
      charts
        .map(chart => listingOf(chart, timeZone))
        .sort((a, b) => (a.searchText < b.searchText ? -1 : 1)),
    [charts, timeZone],
  );
  if (charts.length === 0) return <NoClients title={t('empty.title')} />;

  const terms = searchTerms(query);
  const statusOf = (listing: Listing): string => (listing.lapsesOn <= today ? 'lapsed' : 'active');
  const shown = listings.filter(
    listing =>
      (filter === 'all' || statusOf(listing) === filter) &&
      terms.every(term => listing.searchText.includes(term)),
  );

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
        items={shown}
        keyOf={({client}) => client.id}
        empty={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('noMatch.title')}
            message={t('noMatch.message')}
          />
        }
        renderRow={listing => (
          <Row
            singleLine
            leading={<Avatar name={listing.client.name} />}
            title={listing.client.name}
            detail={factsOf(listing.client)}
            trailing={
              <Chip
                label={t(`status.${statusOf(listing)}`)}
                tone={statusOf(listing) === 'active' ? 'good' : 'neutral'}
              />
            }
            onPress={() => onChoose(listing.client.id)}
          />
        )}
      />
    </>
  );
}
