import {
  assessmentFindings,
  clientFindings,
  worstFindingsFirst,
  type Assessment,
  type Bundle,
  type ReviewedFinding,
} from '@plumbline/core';
import {compact, uniqBy} from 'es-toolkit';
import type {BodyMark} from '../../components/BodyMapShapes';
import type {Voice} from '../../screens/analysis/areaWording';
import {wordingFor} from '../../screens/analysis/wording';
import {sidedName} from '../../screens/special/wording';
import type {Toned} from '../parts';

/** One line of a list: a finding, or a special test's result. */
export interface Entry {
  title: string;
  details: string[];
  verdict: Toned;
  warning?: Toned;
}

export interface FindingsContent {
  marks: BodyMark[];
  /** Each affected region once, at its worst, and then what the green marks are. */
  legend: Toned[];
  current: Entry[];
  resolved: Entry[];
}

function entryOf(finding: ReviewedFinding, voice: Voice): Entry {
  const {t, format} = voice;
  const {severity, note, clearedOn, hold} = finding;
  const {title, detail, check} = wordingFor(voice).finding(finding);
  return {
    title,
    details: compact([
      detail,
      check && t('analysis:finding.check', {what: check}),
      note,
      clearedOn && t('analysis:finding.clearedOn', {date: format.day(clearedOn, 'date')}),
    ]),
    verdict: {label: t(`common:severity.${severity}`), tone: severity},
    warning: hold
      ? {label: t(`reports:report.holds.${hold}`), tone: hold === 'unanswered' ? 'mild' : 'severe'}
      : undefined,
  };
}

export function findingsContent(
  bundle: Bundle,
  assessments: Assessment[],
  voice: Voice,
): FindingsContent {
  const {t, format} = voice;
  const current = worstFindingsFirst(
    assessments.flatMap(assessment => assessmentFindings(bundle, assessment)),
  ).filter(({dismissed}) => !dismissed);
  const typeOf = new Map(bundle.assessments.map(({id, type}) => [id, type]));
  const resolved = clientFindings(bundle).resolved.filter(
    ({assessmentId, resolvedOn, dismissed}) =>
      !dismissed &&
      assessments.every(({id}) => id !== assessmentId) &&
      assessments.some(({date, type}) => date === resolvedOn && type === typeOf.get(assessmentId)),
  );
  const regions = current.map(({region, side, severity}) => ({
    label: sidedName(t(`common:regions.${region}`), side, t),
    tone: severity,
  }));

  return {
    marks: [
      ...current.map(({region, side, severity}): BodyMark => ({region, side, tone: severity})),
      ...resolved.map(({region, side}): BodyMark => ({region, side, tone: 'good'})),
    ],
    legend: compact([
      ...uniqBy(regions, ({label}) => label),
      resolved.length > 0 && {
        label: t('analysis:map.resolved', {total: resolved.length}),
        tone: 'good',
      },
    ]),
    current: current.map(finding => entryOf(finding, voice)),
    resolved: resolved.map(finding => {
      const {title, detail} = wordingFor(voice).finding(finding);
      return {
        title,
        details: [`${format.day(finding.date, 'date')} · ${detail}`],
        verdict: {label: t('analysis:lists.resolved'), tone: 'good'},
      };
    }),
  };
}
