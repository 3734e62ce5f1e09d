import type {Bundle, Day, ReviewedFinding} from '@plumbline/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import type {Tone} from '../../../themes/tones';
import type {ChangeOf} from '../useChanges';
import {useWording} from '../useWording';
import {FindingSheet} from './FindingSheet';

export type ListedFinding = ReviewedFinding & {resolvedOn?: Day};

/** What every finding on one screen shares. */
export interface FindingPlace {
  bundle: Bundle;
  changeOf: ChangeOf;
  /** The screen mixes several assessments, so each finding says where it is from. */
  isHistory?: boolean;
}

function standingOf({resolvedOn, dismissed, severity}: ListedFinding): {key: string; tone: Tone} {
  if (resolvedOn) return {key: 'lists.resolved', tone: 'good'};
  if (dismissed) return {key: 'lists.dismissed', tone: 'neutral'};
  return {key: `common:severity.${severity}`, tone: severity};
}

export function FindingRow({
  finding,
  bundle,
  changeOf,
  isHistory = false,
}: FindingPlace & {finding: ListedFinding}): ReactNode {
  const {t} = useTranslation('analysis');
  const format = useFormat();
  const {title, detail, check} = useWording().finding(finding);
  const [isOpen, setOpen] = useState(false);
  const {resolvedOn, clearedOn, dismissed, note} = finding;
  const isCurrent = !resolvedOn && !dismissed;
  const change = isCurrent && changeOf(finding);
  const {key, tone} = standingOf(finding);
  const lines = isCurrent ? [check && t('finding.check', {what: check}), note].filter(Boolean) : [];
  const closedOn = resolvedOn ?? clearedOn;

  return (
    <>
      <Row
        title={title}
        detail={
          <>
            <Text variant="caption">
              {isHistory ? `${format.day(finding.date)} · ${detail}` : detail}
            </Text>
            {change && <Text variant="caption" colour={change.colour}>{`\n${change.words}`}</Text>}
            {lines.map(line => `\n${line}`).join('')}
            {closedOn && (
              <Text variant="caption" colour="good">
                {`\n${t(resolvedOn ? 'finding.resolvedOn' : 'finding.clearedOn', {date: format.day(closedOn)})}`}
              </Text>
            )}
          </>
        }
        trailing={<Chip label={t(key)} tone={tone} />}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <FindingSheet
          {...{finding, bundle, isHistory}}
          isResolved={Boolean(resolvedOn)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
