import {
  analyse,
  assessmentFindings,
  holdingFindings,
  isFitnessBattery,
  mayEditAssessment,
  subjectOf,
  type Assessment,
  type Bundle,
  type Subject,
} from '@plumbline/core';
import {partition} from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ComponentType, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/Button';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useMe} from '../../hooks/me';
import type {ScreenProps} from '../../navigation/routes';
import {useNavigate} from '../../navigation/useNavigate';
import {KINDS, kindOf} from '../assessments/kinds';
import {DynamicResults} from '../dynamic/components/DynamicResults';
import {FitnessResults} from '../fitness/components/FitnessResults';
import {PostureResults} from '../posture/components/PostureResults';
import {RomResults} from '../rom/components/RomResults';
import {SpecialResults} from '../special/components/SpecialResults';
import {AfterFirstFrame} from './components/AfterFirstFrame';
import {FindingList} from './components/FindingList';
import {FindingsMap} from './components/FindingsMap';
import {ManageCard} from './components/ManageCard';
import {Referrals} from './components/Referrals';
import {SuggestionCard} from './components/SuggestionCard';
import {SummaryDock} from './components/SummaryDock';
import {SummaryHeader} from './components/SummaryHeader';
import {WithAssessment} from './components/WithAssessment';
import {useChanges} from './useChanges';

const RESULTS: Record<keyof typeof KINDS, ComponentType<{bundle: Bundle; subject: Subject}>> = {
  posture: PostureResults,
  dynamic: DynamicResults,
  fitness: FitnessResults,
  rom: RomResults,
  special: SpecialResults,
};

function Summary({bundle, assessment}: {bundle: Bundle; assessment: Assessment}): ReactNode {
  const {t} = useTranslation('analysis');
  const navigation = useNavigate();
  const place = {bundle, changeOf: useChanges(bundle)};
  const mayEdit = mayEditAssessment(useMe().profile, bundle.client, assessment);
  const {id: assessmentId, clientId, type, status} = assessment;
  const subject = subjectOf(bundle, assessment);
  const [dismissed, standing] = partition(
    assessmentFindings(bundle, assessment),
    finding => finding.dismissed,
  );
  // A later assessment may have taken over a referral that this one made.
  const holdingIds = holdingFindings(bundle).map(({id}) => id);
  const [holding, others] = partition(standing, ({id}) => holdingIds.includes(id));
  const hasFindings = standing.length + dismissed.length > 0;
  const isAssessed = hasFindings || analyse(subject).topics.length > 0;
  const hasPlaces = !isFitnessBattery(type) || standing.some(({region}) => region !== 'general');
  const Results = RESULTS[kindOf(type)];

  const edit = mayEdit
    ? () => navigation.navigate(KINDS[kindOf(type)].route, {clientId, assessmentId})
    : undefined;

  function openProgram(): void {
    const program = {clientId, screen: 'Program'} as const;
    // From Home no client lies below, and popTo would then replace this screen.
    const isClientOpen = navigation.getState().routes.some(({name}) => name === 'ClientDetail');
    if (isClientOpen) navigation.popTo('ClientDetail', program);
    else navigation.navigate('ClientDetail', program);
  }

  function whyEmpty(): string {
    if (hasFindings) return t('lists.nothingElse');
    return t(isAssessed ? 'lists.nothingFound' : 'lists.nothingAssessed');
  }

  return (
    <Screen
      title={t('summary')}
      action={
        edit &&
        status !== 'draft' && <IconButton icon={Pencil} label={t('editResults')} onPress={edit} />
      }
      dock={
        <SummaryDock
          bundle={bundle}
          assessment={assessment}
          onEdit={edit}
          onOpenProgram={openProgram}
        />
      }>
      <SummaryHeader bundle={bundle} subject={subject} />
      <Referrals findings={holding} {...place} />
      {isAssessed && hasPlaces && <FindingsMap current={standing} />}
      <FindingList
        title={t('lists.findings')}
        findings={others}
        whenEmpty={whyEmpty()}
        addTo={mayEdit ? assessmentId : undefined}
        {...place}
      />
      <AfterFirstFrame>
        {status !== 'draft' && <SuggestionCard bundle={bundle} onOpen={openProgram} />}
        <FindingList title={t('lists.dismissed')} findings={dismissed} {...place} />
        <Results bundle={bundle} subject={subject} />
        {mayEdit && <ManageCard subject={subject} />}
        <Text variant="caption" colour="ink" className="py-1 text-center">
          {t('common:screeningOnly')}
        </Text>
      </AfterFirstFrame>
    </Screen>
  );
}

export function SummaryScreen({route}: ScreenProps<'Summary'>): ReactNode {
  return (
    <WithAssessment {...route.params}>
      {(bundle, assessment) => <Summary bundle={bundle} assessment={assessment} />}
    </WithAssessment>
  );
}
