import {
  REGIONS,
  SPECIAL_TESTS,
  analyse,
  previousSpecialResults,
  specialCodeOf,
  specialTestsDone,
  tallyClusters,
  type Bundle,
  type Region,
} from '@plumbline/core';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip, ChoiceChip} from '../../components/Chip';
import {Person} from '../../components/Person';
import {Screen} from '../../components/Screen';
import {WithClient} from '../../components/WithClient';
import {useAssessmentDraft} from '../../hooks/assessments';
import type {ScreenProps} from '../../navigation/routes';
import {useNavigate} from '../../navigation/useNavigate';
import {useClientFacts} from '../clients/useClientFacts';
import {ClustersCard} from './components/ClustersCard';
import {RedFlags} from './components/RedFlags';
import {TestCard} from './components/TestCard';

function Checklist({bundle, assessmentId}: {bundle: Bundle; assessmentId?: string}): ReactNode {
  const {t} = useTranslation('special');
  const navigation = useNavigate();
  const factsOf = useClientFacts();
  const draft = useAssessmentDraft(bundle, {type: 'special'}, assessmentId);
  const {client, assessment} = draft;
  const done = specialTestsDone(draft.body);
  const {findings} = analyse(draft);
  const previous = previousSpecialResults(bundle, assessment);
  const openInjuries = bundle.injuries.filter(({recovered}) => !recovered);
  const [region, setRegion] = useState<Region>(
    [...done, ...openInjuries, ...previous][0]?.region ?? 'neck',
  );

  function labelOf(option: Region): string {
    const count = done.filter(result => result.region === option).length;
    return [t(`common:regions.${option}`), count].filter(Boolean).join(' · ');
  }

  return (
    <Screen
      title={t('assessments:types.special')}
      action={done.length > 0 && <Chip onGradient label={t('doneCount', {done: done.length})} />}
      dock={
        <>
          <RedFlags />
          <Button
            className="flex-1"
            label={t('review')}
            iconAfter={ArrowRight}
            disabled={!draft.isStored}
            onPress={() =>
              navigation.popTo('Summary', {clientId: client.id, assessmentId: assessment.id})
            }
          />
        </>
      }>
      <Card>
        <Person name={client.name} detail={factsOf(client)} />
        <View className="-my-1 flex-row flex-wrap gap-x-1.5">
          {REGIONS.map(option => (
            <ChoiceChip
              key={option}
              label={labelOf(option)}
              selected={option === region}
              onPress={() => setRegion(option)}
            />
          ))}
        </View>
      </Card>
      {SPECIAL_TESTS.filter(test => test.region === region).map(test => (
        <TestCard
          key={test.key}
          test={test}
          results={draft.body.specialTests.filter(({testName}) => testName === test.key)}
          findings={findings.filter(({code}) => code === specialCodeOf(test.key))}
          previous={previous.filter(({testName}) => testName === test.key)}
          assessmentId={assessment.id}
          onSave={draft.save}
        />
      ))}
      <ClustersCard
        tallies={tallyClusters(done).filter(({cluster}) => cluster.region === region)}
      />
    </Screen>
  );
}

export function SpecialTestsScreen({route}: ScreenProps<'SpecialTests'>): ReactNode {
  const {clientId, assessmentId} = route.params;
  return (
    <WithClient clientId={clientId}>
      {bundle => <Checklist bundle={bundle} assessmentId={assessmentId} />}
    </WithClient>
  );
}
