import {LIBRARY_EXERCISES, foldText, searchTerms, type Area, type Category} from '@plumbline/core';
import {once, sortBy} from 'es-toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {CardList} from '../../../components/CardList';
import {SearchField} from '../../../components/SearchField';
import {Select} from '../../../components/Select';
import {EmptyState} from '../../../components/States';
import {useMe} from '../../../hooks/me';
import {categoryOptions, regionOptions} from '../exerciseOptions';
import {showBuiltIn, showOwn, type ShownExercise} from '../exerciseWords';

interface Props {
  initialCategory?: Category | 'all';
  withArchived?: boolean;
  renderRow: (exercise: ShownExercise) => ReactNode;
}

/** The facility's exercises and the built-in ones, under a search box and two filters. */
export function ExerciseFinder({
  initialCategory = 'all',
  withArchived = false,
  renderRow,
}: Props): ReactNode {
  const {t} = useTranslation('program');
  const {exercises} = useMe();
  const [query, setQuery] = useState('');
  const [region, setRegion] = useState<Area | 'all'>('all');
  const [category, setCategory] = useState(initialCategory);

  const listings = useMemo(
    () =>
      [...exercises.map(showOwn), ...LIBRARY_EXERCISES.map(each => showBuiltIn(each, t))].map(
        exercise => ({
          exercise,
          name: foldText(exercise.name),
          rest: once(() =>
            foldText([t(`common:regions.${exercise.targetRegion}`), ...exercise.steps].join(' ')),
          ),
          archived: exercise.own?.archived ?? false,
        }),
      ),
    [exercises, t],
  );

  const terms = searchTerms(query);
  const matching = listings.filter(
    ({exercise, name, rest, archived}) =>
      (withArchived || !archived) &&
      [exercise.targetRegion, 'all'].includes(region) &&
      [exercise.category, 'all'].includes(category) &&
      terms.every(term => name.includes(term) || rest().includes(term)),
  );
  const shown = sortBy(matching, [
    ({archived}) => Number(archived),
    ({name}) => terms.filter(term => !name.includes(term)).length,
  ]);

  return (
    <>
      <Card>
        <SearchField label={t('library.search')} value={query} onChange={setQuery} />
        <View className="flex-row gap-2.5">
          <Select
            hideLabel
            className="flex-1"
            label={t('library.region')}
            value={region}
            onChange={setRegion}
            options={[{value: 'all', label: t('library.allRegions')}, ...regionOptions(t)]}
          />
          <Select
            hideLabel
            className="flex-1"
            label={t('library.category')}
            value={category}
            onChange={setCategory}
            options={[{value: 'all', label: t('library.allCategories')}, ...categoryOptions(t)]}
          />
        </View>
      </Card>
      <CardList
        items={shown}
        keyOf={({exercise}) => exercise.id}
        rowHeight={81}
        renderRow={({exercise}) => renderRow(exercise)}
        empty={
          <EmptyState
            icon={SearchX}
            tone="neutral"
            title={t('library.noMatch.title')}
            message={t('library.noMatch.message')}
          />
        }
      />
    </>
  );
}
