import {
  findOrRefuse,
  trainsClient,
  type Bundle,
  type ReviewEdit,
  type ReviewedFinding,
} from '@plumbline/core';
import {upperFirst} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, type ButtonProps} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useReview} from '../../../hooks/analysis';
import {useMe, useToday} from '../../../hooks/me';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../navigation/useNavigate';
import {assessmentName} from '../../assessments/assessmentWords';
import {useWording} from '../useWording';

interface Props {
  bundle: Bundle;
  finding: ReviewedFinding;
  isHistory: boolean;
  onClose: () => void;
}

function Fact({label, text}: {label: string; text: string | null | undefined}): ReactNode {
  if (!text) return null;
  return (
    <View>
      <Text variant="label" colour="soft">
        {label}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}

function Explanation({bundle, finding}: Pick<Props, 'bundle' | 'finding'>): ReactNode {
  const {t} = useTranslation('analysis');
  const format = useFormat();
  const {detail, check = ''} = useWording().finding(finding);
  const byRule = finding.source === 'rule';
  const severity = t(`common:severity.${finding.severity}`);
  const ruled = t(`common:severity.${finding.severitySeen}`);
  const source = [
    assessmentName(findOrRefuse(bundle.assessments, finding.assessmentId), t),
    format.day(finding.date),
    byRule ? t('finding.rules', {version: finding.rulesVersion}) : t('finding.byTrainer'),
  ];
  return (
    <>
      <Fact label={t(byRule ? 'finding.grounds' : 'finding.where')} text={detail} />
      <Fact label={t('finding.toCheck')} text={upperFirst(check)} />
      <Fact
        label={t('finding.severity')}
        text={byRule && severity !== ruled ? t('finding.overridden', {severity, ruled}) : severity}
      />
      <Fact label={t('finding.note')} text={finding.note} />
      {byRule && finding.clearedOn && (
        <Fact
          label={t('clearance.title')}
          text={[format.day(finding.clearedOn), finding.clearanceNote].filter(Boolean).join(' · ')}
        />
      )}
      <Fact label={t('finding.source')} text={source.join(' · ')} />
    </>
  );
}

/** Why a finding was made, and what the client's trainer can do about it. */
export function FindingSheet({bundle, finding, isHistory, onClose}: Props): ReactNode {
  const {t} = useTranslation('analysis');
  const navigation = useNavigate();
  const today = useToday();
  const {title} = useWording().finding(finding);
  const mayReview = trainsClient(useMe().profile, bundle.client);
  const review = useReview(bundle.client.id);
  const within = {clientId: bundle.client.id, assessmentId: finding.assessmentId};
  const byTrainer = finding.source === 'trainer';

  const closing = (label: string, act: () => unknown): ButtonProps => ({
    label,
    onPress: () => {
      onClose();
      act();
    },
  });
  const reviewing = (action: string, edit: ReviewEdit): ButtonProps =>
    closing(t(`actions.${action}.label`), () => review(finding, edit, t(`actions.${action}.done`)));

  function actions(): ButtonProps[] {
    if (finding.dismissed) return [reviewing('restore', {dismissed: false})];
    if (finding.resolvedOn) return byTrainer ? [reviewing('restore', {clearedOn: null})] : [];
    const edit = closing(t('common:edit'), () =>
      navigation.navigate('FindingForm', {...within, findingId: finding.id}),
    );
    if (finding.hold) return [edit];
    return [
      byTrainer
        ? reviewing('resolve', {clearedOn: today})
        : reviewing('dismiss', {dismissed: true}),
      edit,
    ];
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      dock={
        mayReview &&
        actions().map(action => (
          <Button key={action.label} variant="tinted" className="flex-1" {...action} />
        ))
      }>
      <Explanation bundle={bundle} finding={finding} />
      {mayReview && !byTrainer && finding.clearedOn && (
        <Button variant="link" {...reviewing('withdraw', {clearedOn: null})} />
      )}
      {isHistory && (
        <Button
          variant="link"
          {...closing(t('finding.openAssessment'), () => navigation.navigate('Summary', within))}
        />
      )}
    </Sheet>
  );
}
