import {dynamicAngleOf, dynamicCheckOf, gradeDynamic} from '@plumbline/core';
import type {AreaWording} from '../analysis/areaWording';
import {pictureVerdict} from '../posture/wording';

export const dynamicWording: AreaWording = {
  finding: ({code, side, figures: {test, value, limit, seen}}, {t, format}) => {
    const words = (part: string): string =>
      t(`dynamic:findings.${code.slice('dynamic.'.length)}.${part}`, {context: side});
    const facts = [
      t(`dynamic:tests.${String(test)}`),
      typeof value === 'number' && t('dynamic:overLimit', {value: format.number(value), limit}),
      seen && t('dynamic:seenByEye'),
    ];
    return {
      title: words('title'),
      detail: facts.filter(Boolean).join(' · '),
      check: words('check'),
      reason: words('reason'),
    };
  },

  measurement: ({key, value, normHigh}, {t, format}) => {
    const angle = dynamicAngleOf(key);
    const inUserUnits = (stored: number): number => stored;
    if (angle) {
      return {
        name: `${t(`dynamic:metrics.${angle.metric}`)} (${t(`dynamic:tests.${angle.test}`)})`,
        value: `${format.number(value)}°`,
        norm: normHigh === null ? undefined : t('posture:upTo', {size: `${normHigh}°`}),
        verdict: pictureVerdict(gradeDynamic(angle.metric, value), {t}),
        change: difference => `${format.change(difference)}°`,
        inUserUnits,
      };
    }
    const check = dynamicCheckOf(key);
    return {
      name: t(check ? `dynamic:checks.${check}.name` : 'posture:metrics.other'),
      value: t(value ? 'dynamic:seen' : 'dynamic:notSeen'),
      verdict: pictureVerdict(value ? 'mild' : null, {t}),
      change: difference => {
        if (difference === 0) return t('posture:changes.none');
        return t(difference > 0 ? 'dynamic:nowSeen' : 'dynamic:noLongerSeen');
      },
      inUserUnits,
    };
  },
};
