import {dayIn, timeIn, type Day, type Instant} from '@plumbline/core';
import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {ko} from 'date-fns/locale/ko';
import {parseISO} from 'date-fns/parseISO';
import {memoize, round} from 'es-toolkit';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {getTimeZone} from 'react-native-localize';
import {useAppSelector} from '../store/store';

/**
 * `date` "7 Jan 2027", `short` "7 Jan" (with the year if it is another), `long` "Thursday 7 January",
 * `month` "Jan 2027", `longMonth` "January 2027", `monthOnly` "Jan", `weekday` "Thu", `weekdayDate` "Thu 7 Jan".
 */
export type DayStyle =
  'date' | 'short' | 'long' | 'month' | 'longMonth' | 'monthOnly' | 'weekday' | 'weekdayDate';

export interface Format {
  day: (day: Day, style?: DayStyle) => string;
  /** The facility's calendar day, or the phone's for someone without a facility. */
  dayOf: (moment: Instant | number) => Day;
  time: (moment: Instant | number) => string;
  number: (value: number, maxDecimals?: number) => string;
  /** With its sign: "+14", "−3", "0". */
  change: (value: number, maxDecimals?: number) => string;
}

// Both languages write numbers alike.
const numberFormat = memoize(
  (maximumFractionDigits: number) => new Intl.NumberFormat('en', {maximumFractionDigits}),
);

function signed(plus: string): Format['number'] {
  return (value, maxDecimals = 1) => {
    // Rounded here, because platforms differ on which way a half goes.
    const size = numberFormat(maxDecimals).format(round(Math.abs(value), maxDecimals));
    return size === '0' ? size : (value < 0 ? '−' : plus) + size;
  };
}

export function useFormat(): Format {
  const {t, i18n} = useTranslation();
  const facilityZone = useAppSelector(state => state.session.me?.facility?.timeZone);
  return useMemo(() => {
    const timeZone = facilityZone ?? getTimeZone();
    const locale = i18n.language === 'ko' ? ko : enUS;
    return {
      day: (day, style = 'short') => {
        const pattern =
          style === 'short' && !day.startsWith(String(new Date().getFullYear())) ? 'date' : style;
        return format(parseISO(`${day}T12:00`), t(`datePatterns.${pattern}`), {locale});
      },
      dayOf: moment => dayIn(moment, timeZone),
      time: moment => timeIn(moment, timeZone),
      number: signed(''),
      change: signed('+'),
    };
  }, [t, i18n.language, facilityZone]);
}
