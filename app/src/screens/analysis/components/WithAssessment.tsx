import {
  assessmentFindings,
  type Assessment,
  type Bundle,
  type ReviewedFinding,
} from '@plumbline/core';
import SearchX from 'lucide-react-native/icons/search-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../../components/Screen';
import {EmptyState} from '../../../components/States';
import {WithClient} from '../../../components/WithClient';
import {useNavigate} from '../../../navigation/useNavigate';

interface Props {
  clientId: string;
  assessmentId: string;
  findingId?: string;
  children: (bundle: Bundle, assessment: Assessment, finding?: ReviewedFinding) => ReactNode;
}

/** Draws a screen about one assessment, or one of its findings, for as long as that exists. */
export function WithAssessment({clientId, assessmentId, findingId, children}: Props): ReactNode {
  const {t} = useTranslation('analysis');
  const navigation = useNavigate();
  const gone = (title: string): ReactNode => (
    <Screen title={t('summary')}>
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={title}
        action={{
          label: t('gone.action'),
          onPress: () => navigation.popTo('ClientDetail', {clientId}),
        }}
      />
    </Screen>
  );
  return (
    <WithClient clientId={clientId}>
      {bundle => {
        const assessment = bundle.assessments.find(({id}) => id === assessmentId);
        if (!assessment) return gone(t('gone.title'));
        if (!findingId) return children(bundle, assessment);
        const finding = assessmentFindings(bundle, assessment).find(({id}) => id === findingId);
        return finding ? children(bundle, assessment, finding) : gone(t('finding.gone'));
      }}
    </WithClient>
  );
}
