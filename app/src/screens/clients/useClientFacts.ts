import {ageOn, type Client} from '@plumbline/core';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../hooks/me';
import {useFormat} from '../../hooks/useFormat';

/** "34 · Male · since Oct 2026" */
export function useClientFacts(): (
  client: Pick<Client, 'birthDate' | 'sex' | 'firstRegisteredAt'>,
) => string {
  const {t} = useTranslation('clients');
  const format = useFormat();
  const today = useToday();
  return ({birthDate, sex, firstRegisteredAt}) =>
    [
      t('age', {age: ageOn(birthDate, today)}),
      sex && t(`common:sex.${sex}`),
      // Unbroken, so that on a narrow phone it moves to the next line whole.
      t('since', {month: format.day(firstRegisteredAt, 'month')}).replace(/ /g, '\u00a0'),
    ]
      .filter(Boolean)
      .join(' · ');
}
