import {
  gradePosture,
  postureMetricOf,
  type PictureReading,
  type PostureMetric,
} from '@plumbline/core';
import type {AreaWording, MeasurementWords, Voice} from '../analysis/areaWording';

type Speaker = Pick<Voice, 't' | 'format'>;

export function pictureVerdict(
  verdict: PictureReading['verdict'],
  {t}: Pick<Voice, 't'>,
): MeasurementWords['verdict'] {
  if (!verdict) return undefined;
  const label = t(verdict === 'good' ? 'posture:withinLimit' : `common:severity.${verdict}`);
  return {label, tone: verdict};
}

function sizeWords(isHead: boolean, value: number, {format}: Speaker): string {
  return `${format.number(Math.abs(value))}${isHead ? '\u00A0%' : '°'}`;
}

/** "6°, right higher", "7.2 % ahead" */
export function postureValueWords(metric: PostureMetric, value: number, voice: Speaker): string {
  const isHead = metric === 'forward_head';
  const size = sizeWords(isHead, value, voice);
  if (value === 0) return size;
  const way = value > 0 ? 'positive' : 'negative';
  return voice.t(`posture:values.${isHead ? 'head' : 'tilt'}.${way}`, {size});
}

export const postureWording: AreaWording = {
  finding: ({code, side, figures}, {t, format}) => {
    const metric = postureMetricOf(code);
    const words = (part: string): string =>
      t(`posture:findings.${metric}.${part}`, {
        context: side,
        value: format.number(Number(figures.value)),
        limit: figures.limit,
      });
    return {
      title: words('title'),
      detail: words('detail'),
      check: words('check'),
      reason: words('reason'),
    };
  },

  measurement: ({key, value, normHigh}, voice) => {
    const {t} = voice;
    const metric = postureMetricOf(key);
    const isHead = metric === 'forward_head';
    return {
      name: t(`posture:metrics.${metric ?? 'other'}`),
      value: metric ? postureValueWords(metric, value, voice) : voice.format.number(value),
      norm:
        normHigh === null
          ? undefined
          : t('posture:upTo', {size: sizeWords(isHead, normHigh, voice)}),
      verdict: metric && pictureVerdict(gradePosture(metric, value).verdict, voice),
      change: difference => {
        if (voice.format.number(difference) === '0') return t('posture:changes.none');
        const way = difference > 0 ? 'positive' : 'negative';
        return t(`posture:changes.${isHead ? 'head' : 'tilt'}.${way}`, {
          size: sizeWords(isHead, difference, voice),
        });
      },
      inUserUnits: stored => stored,
    };
  },
};
