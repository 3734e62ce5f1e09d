import {
  ROM_MEASURING_ERROR,
  parseRomKey,
  romPercent,
  romVerdict,
  type Day,
  type FindingDraft,
  type RomMovement,
  type RomVerdict,
  type Side,
} from '@plumbline/core';
import {lowerFirst, upperFirst} from 'es-toolkit';
import type {Tone} from '../../themes/tones';
import type {AreaWording, FindingWords, Voice} from '../analysis/areaWording';

export function verdictTone(verdict: RomVerdict | null): Tone {
  return verdict === 'normal' ? 'good' : (verdict ?? 'neutral');
}

/** "right shoulder flexion", to go inside a sentence. */
function phraseOf(movementKey: string, side: Side, {t}: Voice): string {
  const name = lowerFirst(t(`rom:movements.${movementKey}.name`));
  return side === 'L' || side === 'R' ? t(`rom:onSide.${side}`, {name}) : name;
}

/** "Right shoulder flexion" */
export function sidedName(movementKey: string, side: Side, voice: Voice): string {
  return upperFirst(phraseOf(movementKey, side, voice));
}

/** "132°", or with its sign where the value may be short of straight or past it. */
export function angleWords({rule}: RomMovement, value: number, {format}: Voice): string {
  return `${rule === 'deficit' ? format.change(value) : format.number(value)}°`;
}

export function normWords({normal}: RomMovement): string | undefined {
  if (normal === null) return undefined;
  return normal === 0 ? '0°' : `0–${normal}°`;
}

export function verdictName(verdict: RomVerdict, {t}: Voice): string {
  return t(verdict === 'normal' ? 'rom:normal' : `common:severity.${verdict}`);
}

/** "73 % of normal", "12° short of straight" */
function standingWords(normal: number, value: number, {t, format}: Voice): string {
  if (normal > 0) return t('rom:percentOfNormal', {percent: romPercent(value, normal)});
  if (value === 0) return t('rom:straight.exactly');
  const degrees = format.number(Math.abs(value));
  return t(value < 0 ? 'rom:straight.shortBy' : 'rom:straight.pastBy', {degrees});
}

/** "Mild · 73 % of normal" */
export function verdictChip(
  movement: RomMovement,
  value: number,
  voice: Voice,
): {label: string; tone: Tone} {
  const verdict = romVerdict(movement, value);
  const label =
    verdict && movement.normal !== null
      ? `${verdictName(verdict, voice)} · ${standingWords(movement.normal, value, voice)}`
      : voice.t('rom:noNorm');
  return {label, tone: verdictTone(verdict)};
}

const isWithinError = (difference: number): boolean => Math.abs(difference) <= ROM_MEASURING_ERROR;

/** "+14° since 26 Nov" */
export function changeSince(difference: number, since: Day, {t, format}: Voice): string {
  const day = format.day(since);
  return isWithinError(difference)
    ? t('rom:bars.unchanged', {day})
    : t('rom:bars.changed', {change: format.change(difference), day});
}

function detailOf(kind: string, {side, figures}: FindingDraft, {t, format}: Voice): string {
  const size = (name: string): string => format.number(Math.abs(Number(figures[name])));
  const limit = size('limit');
  if (kind === 'asymmetry')
    return t(`rom:findings.asymmetry.detail${side}`, {difference: size('difference'), limit});
  const detail = t(`rom:findings.${kind}.detail`, {
    value: size('value'),
    normal: size('normal'),
    limit,
  });
  return figures.painful ? `${detail} · ${t('rom:findings.painful')}` : detail;
}

export function romFindingWords(finding: FindingDraft, voice: Voice): FindingWords {
  const {t} = voice;
  const [, kind = '', ...movementParts] = finding.code.split('.');
  const movementKey = movementParts.join('.');
  const name = sidedName(movementKey, kind === 'asymmetry' ? 'none' : finding.side, voice);
  return {
    title: t(`rom:findings.${kind}.title`, {name}),
    detail: detailOf(kind, finding, voice),
    check: t(
      finding.figures.pastStraight ? 'rom:findings.laxity' : `rom:movements.${movementKey}.tissues`,
    ),
    reason: phraseOf(movementKey, finding.side, voice),
  };
}

export const romWording: AreaWording = {
  finding: romFindingWords,
  measurement: ({key, value}, voice) => {
    const {t, format} = voice;
    const movement = parseRomKey(key)?.movement;
    const change = (difference: number): string =>
      isWithinError(difference) ? t('rom:withinError') : `${format.change(difference)}°`;
    // A newer version of the app may have stored a movement that this one does not know.
    if (!movement)
      return {name: t('rom:title'), value: `${format.number(value)}°`, change, inUserUnits: Number};
    const verdict = romVerdict(movement, value);
    return {
      name: t(`rom:movements.${movement.key}.name`),
      value: angleWords(movement, value, voice),
      norm: normWords(movement),
      verdict: verdict
        ? {label: verdictName(verdict, voice), tone: verdictTone(verdict)}
        : undefined,
      change,
      inUserUnits: Number,
    };
  },
};
