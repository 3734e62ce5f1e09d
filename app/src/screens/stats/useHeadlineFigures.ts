import {
  formatMoney,
  meanRecoveryDays,
  reRegistrationPercent,
  turnoutPercent,
  type Headlines,
  type Stats,
} from '@plumbline/core';
import {useTranslation} from 'react-i18next';
import {useFacility} from '../../hooks/me';
import {useFormat} from '../../hooks/useFormat';

const NO_FIGURE = '–';

export interface HeadlineFigure {
  name: string;
  value: string;
  /** What the value was worked out from: "34 of 50 clients". */
  counts: string;
  valueBefore: string;
  countsBefore: string;
  /** Null when either period has no figure. */
  change: {words: string; direction: number; isBetter: boolean} | null;
}

interface Measure {
  read: (headlines: Headlines) => [value: number | null, counts: string];
  write: (value: number) => string;
  writeChange?: (size: number) => string;
  lowerIsBetter?: boolean;
}

/** The currency that sales are charted in: the facility's own, unless nothing was paid in it. */
export function useSalesCurrency({sales}: Headlines): string {
  const own = useFacility().currency;
  return (sales.find(({currency}) => currency === own) ?? sales[0])?.currency ?? own;
}

function useMeasures(currency: string): Record<string, Measure> {
  const {t} = useTranslation('stats');
  const {number} = useFormat();
  const counted = (key: string, count: number, part = 0): string =>
    t(`counts.${key}`, {count, total: number(count), part: number(part)});
  const percentage = {
    write: (percent: number) => t('percent', {percent}),
    writeChange: (count: number) => t('points', {count}),
  };
  return {
    reRegistration: {
      ...percentage,
      read: ({reRegistration: counts}) => [
        reRegistrationPercent(counts),
        counted('ofClients', counts.ended, counts.renewed),
      ],
    },
    recovery: {
      read: ({recovery}) => [meanRecoveryDays(recovery), counted('injuries', recovery.injuries)],
      write: count => t('days', {count}),
      lowerIsBetter: true,
    },
    newRegistrations: {
      read: ({newRegistrations, activeMembers}) => [
        newRegistrations,
        counted('amongActive', activeMembers),
      ],
      write: number,
    },
    activeMembers: {
      read: ({activeMembers, newRegistrations}) => [
        activeMembers,
        counted('returning', activeMembers - newRegistrations),
      ],
      write: number,
    },
    turnout: {
      ...percentage,
      read: ({attendance}) => [
        turnoutPercent(attendance),
        counted('ofSessions', attendance.attended + attendance.no_show, attendance.attended),
      ],
    },
    sales: {
      read: ({sales}) => {
        const {amount = 0, payments = 0} = sales.find(sale => sale.currency === currency) ?? {};
        return [amount, counted('payments', payments)];
      },
      write: amount => formatMoney({amount, currency}),
    },
  };
}

function changeOf(measure: Measure, now: number, before: number): HeadlineFigure['change'] {
  const {write, writeChange = write, lowerIsBetter = false} = measure;
  // Rounded first, so that the change agrees with the two figures as they are shown.
  const difference = Math.round(now) - Math.round(before);
  return {
    words: (difference < 0 ? '−' : '+') + writeChange(Math.abs(difference)),
    direction: Math.sign(difference),
    isBetter: lowerIsBetter ? difference < 0 : difference > 0,
  };
}

export function useHeadlineFigures({current, previous}: Stats): HeadlineFigure[] {
  return Object.entries(useMeasures(useSalesCurrency(current))).map(([name, measure]) => {
    const [now, counts] = measure.read(current);
    const [before, countsBefore] = measure.read(previous);
    const written = (value: number | null): string =>
      value === null ? NO_FIGURE : measure.write(Math.round(value));
    return {
      name,
      value: written(now),
      counts,
      valueBefore: written(before),
      countsBefore,
      change: now === null || before === null ? null : changeOf(measure, now, before),
    };
  });
}
