import {referralOf, severityOfPain, type Side} from '@plumbline/core';
import type {AreaWording, Voice} from '../analysis/areaWording';

/** "Neer, right" */
export function sidedName(name: string, side: Side, t: Voice['t']): string {
  return side === 'none' ? name : t(`special:sided.${side}`, {name});
}

export const specialFindingWords: AreaWording['finding'] = (finding, {t}) => {
  const words = finding.code.replace('special.', 'special:tests.');
  const test = sidedName(t(`${words}.name`), finding.side, t);
  const {pain, cluster} = finding.figures;
  const referral = referralOf(finding);
  const isGradedByPain = referral === 'none' || referral === 'unanswered';
  const grounds = cluster ? 'cluster' : 'referral';
  return {
    title: t('special:finding.title', {test}),
    detail: t(`special:finding.${isGradedByPain ? severityOfPain(Number(pain)) : grounds}`, {pain}),
    check: t(`${words}.suggests`),
    reason: t('special:finding.reason', {test}),
  };
};
