import {findOrRefuse, type Bundle, type ReviewedFinding} from '@plumbline/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import type {Tone} from '../../../themes/tones';
import type {ChangeOf} from '../useChanges';
import {useWording} from '../useWording';
import {FindingSheet} from './FindingSheet';

/** What every finding on one screen shares. */
export interface FindingPlace {
  bundle: Bundle;
  changeOf: ChangeOf;
  /** The screen mixes several assessments, so each finding says where it is from. */
  isHistory?: boolean;
}

function standingOf({resolvedOn, dismissed, severity}: ReviewedFinding): {key: string; tone: Tone} {
  if (resolvedOn) return {key: 'lists.resolved', tone: 'good'};
  if (dismissed) return {key: 'lists.dismissed', tone: 'neutral'};
  return {key: `common:severity.${severity}`, tone: severity};
}

export function FindingRow({
  finding,
  bundle,
  changeOf,
  isHistory = false,
}: FindingPlace & {finding: ReviewedFinding}): ReactNode {
  const {t} = useTranslation('analysis');
  const format = useFormat();
  const {title, detail, check} = useWording().finding(finding);
  const [isOpen, setOpen] = useState(false);
  const {resolvedOn, clearedOn, dismissed, note} = finding;
  const isCurrent = !resolvedOn && !dismissed;
  const change = isCurrent && changeOf(finding);
  const {key, tone} = standingOf(finding);
  const {type, status} = findOrRefuse(bundle.assessments, finding.assessmentId);
  const origin = isHistory
    ? [format.day(finding.date), status === 'draft' && t('assessments:status.draft')]
    : [];

  return (
    <>
      <Pressable
        role="button"
        onPress={() => setOpen(true)}
        className="min-h-[56px] py-2.5 active:opacity-60">
        <View className="flex-row items-center gap-3">
          <Text variant="strong" className="flex-1">
            {title}
          </Text>
          <Chip label={t(key)} tone={tone} />
        </View>
        <Text variant="caption">
          <Text variant="caption">{[...origin, detail].filter(Boolean).join(' · ')}</Text>
          {change && <Text variant="caption" colour={change.colour}>{` · ${change.words}`}</Text>}
        </Text>
        {isCurrent && check ? (
          <Text variant="caption">
            {t(type === 'special' ? 'special:pointsTo' : 'finding.check', {what: check})}
          </Text>
        ) : null}
        {note ? (
          <Text variant="caption" colour="ink">
            {note}
          </Text>
        ) : null}
        {isCurrent && clearedOn && (
          <Text variant="caption" colour="good">
            {t('finding.clearedOn', {date: format.day(clearedOn)})}
          </Text>
        )}
        {resolvedOn && (
          <Text variant="caption" colour="good">
            {t('finding.resolvedOn', {date: format.day(resolvedOn)})}
          </Text>
        )}
      </Pressable>
      {isOpen && <FindingSheet {...{finding, bundle, isHistory}} onClose={() => setOpen(false)} />}
    </>
  );
}
