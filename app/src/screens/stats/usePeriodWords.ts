import {periodKindOf, type Period} from '@plumbline/core';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';

/** "Jan 2027", "2026", "7 Jan", or "4 Jan – 10 Jan". */
export function usePeriodWords(): (period: Period) => string {
  const {t} = useTranslation('stats');
  const format = useFormat();
  return period => {
    const {from, to} = period;
    const kind = periodKindOf(period);
    const year = from.slice(0, 4);
    if (kind === 'year') return t('year', {year});
    if (kind === 'month') return format.day(from, 'month');
    if (from === to) return format.day(from);
    const style = to.startsWith(year) ? 'short' : 'date';
    return `${format.day(from, style)} – ${format.day(to, style)}`;
  };
}
