import {sessionBalanceOf, type Chart} from '@plumbline/core';
import {useTranslation} from 'react-i18next';
import {perRecord} from '../../lib/perRecord';

export const balanceOf = perRecord(sessionBalanceOf);

/** "6 sessions left", "2 sessions unpaid", "No package" */
export function useBalanceWords(): (chart: Chart) => string {
  const {t} = useTranslation('payments');
  return chart => {
    const left = balanceOf(chart)?.left;
    if (left === undefined) return t('balance.noPackage');
    if (left === 0) return t('balance.usedUp');
    return t(left > 0 ? 'balance.left' : 'balance.unpaid', {count: Math.abs(left)});
  };
}
