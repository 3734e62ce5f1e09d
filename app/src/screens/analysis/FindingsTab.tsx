import {
  analyse,
  clientFindings,
  mayEditAssessment,
  newestFirst,
  subjectOf,
  trainsClient,
  type Bundle,
} from '@plumbline/core';
import {partition} from 'es-toolkit';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/States';
import {useMe} from '../../hooks/me';
import {useNavigate} from '../../navigation/useNavigate';
import {ClientTab} from '../clients/components/ClientTab';
import {AfterFirstFrame} from './components/AfterFirstFrame';
import {FindingList} from './components/FindingList';
import {FindingsMap} from './components/FindingsMap';
import {Referrals} from './components/Referrals';
import {useChanges} from './useChanges';

export function FindingsTab({bundle}: {bundle: Bundle}): ReactNode {
  const {t} = useTranslation('analysis');
  const navigation = useNavigate();
  const {profile} = useMe();
  const {client, assessments} = bundle;
  const {current, resolved, dismissed} = useMemo(() => clientFindings(bundle), [bundle]);
  const [holding, others] = partition(current, ({hold}) => hold !== null);
  const isAssessed =
    current.length + resolved.length + dismissed.length > 0 ||
    assessments.some(assessment => analyse(subjectOf(bundle, assessment)).topics.length > 0);
  const whyNone = isAssessed ? 'lists.nothingCurrent' : 'lists.nothingAssessed';
  const place = {bundle, changeOf: useChanges(bundle), isHistory: true};
  const [latestOwn] = assessments
    .filter(assessment => mayEditAssessment(profile, client, assessment))
    .sort(newestFirst);
  const assess = {
    label: t('assessments:new'),
    onPress: () => navigation.navigate('NewAssessment', {clientId: client.id}),
  };

  return (
    <ClientTab bundle={bundle}>
      {assessments.length === 0 ? (
        <EmptyState
          icon={ScanSearch}
          title={t('empty.title')}
          message={t('empty.message')}
          action={trainsClient(profile, client) ? assess : undefined}
        />
      ) : (
        <>
          <Referrals findings={holding} {...place} />
          {isAssessed && <FindingsMap current={current} resolved={resolved} />}
          <FindingList
            title={t('lists.current')}
            findings={others}
            whenEmpty={t(holding.length > 0 ? 'lists.nothingElse' : whyNone)}
            addTo={latestOwn?.id}
            {...place}
          />
          <AfterFirstFrame>
            <FindingList title={t('lists.resolved')} findings={resolved} {...place} />
            <FindingList title={t('lists.dismissed')} findings={dismissed} {...place} />
          </AfterFirstFrame>
        </>
      )}
    </ClientTab>
  );
}
