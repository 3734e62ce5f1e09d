import {
  compareVisits,
  daysBetween,
  visitsOf,
  visitsToCompare,
  type Bundle,
  type Day,
  type Visit,
  type VisitPair,
} from '@plumbline/core';
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Person} from '../../components/Person';
import {Screen} from '../../components/Screen';
import {Select} from '../../components/Select';
import {EmptyState, Notice} from '../../components/States';
import {Text} from '../../components/Text';
import {WithClient} from '../../components/WithClient';
import {useFormat} from '../../hooks/useFormat';
import type {ScreenProps} from '../../navigation/routes';
import {TONES} from '../../themes/tones';
import {ChangeCards} from './components/ChangeCards';
import {PhotoPairs} from './components/PhotoPairs';
import {PROGRESS_LOOKS} from './looks';

function Tally({pairs}: {pairs: VisitPair<unknown>[]}): ReactNode {
  const {t} = useTranslation('progress');
  if (!pairs.some(({progress}) => progress)) return <Notice text={t('compare.nothingShared')} />;
  return (
    <View className="flex-row">
      {Object.entries(PROGRESS_LOOKS).map(([way, {tone}]) => {
        const count = pairs.filter(({progress}) => progress === way).length;
        return (
          <View key={way} accessible className="flex-1 items-center">
            <Text variant="figure" colour={count > 0 ? TONES[tone].text : 'soft'}>
              {count}
            </Text>
            <Text variant="caption">{t(`compare.${way}`)}</Text>
          </View>
        );
      })}
    </View>
  );
}

function Comparison({
  bundle,
  visits,
  opening,
}: {
  bundle: Bundle;
  visits: Visit[];
  opening: [Day, Day];
}): ReactNode {
  const {t} = useTranslation('progress');
  const format = useFormat();
  const [[earlier, later], setDays] = useState(opening);
  const [showsAll, setShowsAll] = useState(false);
  const {figures, specialTests, photos} = useMemo(
    () => compareVisits(bundle, earlier, later),
    [bundle, earlier, later],
  );
  const pairs = [...figures, ...specialTests];
  const isShown = ({progress}: VisitPair<unknown>): boolean => showsAll || progress !== undefined;
  const hidden = pairs.filter(pair => !isShown(pair)).length;

  const choice = (label: string, day: Day, otherDay: Day): ReactNode => (
    <Select
      className="flex-1"
      label={label}
      value={day}
      options={visits
        .filter(visit => visit.day !== otherDay)
        .map(visit => ({value: visit.day, label: format.day(visit.day, 'date')}))}
      hint={visits
        .find(visit => visit.day === day)
        ?.types.map(type => t(`assessments:types.${type}`))
        .join(', ')}
      onChange={picked => setDays(picked < otherDay ? [picked, otherDay] : [otherDay, picked])}
    />
  );

  return (
    <>
      <Card>
        <Person
          name={bundle.client.name}
          detail={t('compare.apart', {count: daysBetween(earlier, later)})}
        />
        <View className="flex-row gap-2.5">
          {choice(t('compare.earlier'), earlier, later)}
          {choice(t('compare.later'), later, earlier)}
        </View>
        <Tally pairs={pairs} />
      </Card>
      <PhotoPairs photos={photos} captions={[earlier, later].map(day => format.day(day))} />
      <ChangeCards figures={figures.filter(isShown)} specialTests={specialTests.filter(isShown)} />
      {hidden > 0 && (
        <Button
          variant="card"
          label={t('compare.showRest', {count: hidden})}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}

export function CompareScreen({route}: ScreenProps<'Compare'>): ReactNode {
  const {t} = useTranslation('progress');
  return (
    <WithClient clientId={route.params.clientId}>
      {bundle => {
        const visits = visitsOf(bundle);
        const opening = visitsToCompare(visits);
        return (
          <Screen title={t('compare.title')}>
            {opening ? (
              <Comparison {...{bundle, visits, opening}} />
            ) : (
              <EmptyState
                icon={GitCompareArrows}
                title={t('compare.emptyTitle')}
                message={t('compare.emptyMessage')}
              />
            )}
          </Screen>
        );
      }}
    </WithClient>
  );
}
