import {bookingEnd, laterInSeries} from '@plumbline/core';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useRoute} from '@react-navigation/native';
import type {PressHandler} from '../../../components/Button';
import {Person} from '../../../components/Person';
import {Row, Rows} from '../../../components/Row';
import {Segmented} from '../../../components/Segmented';
import {Sheet} from '../../../components/Sheet';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../navigation/useNavigate';
import {useBalanceWords} from '../../payments/useBalanceWords';
import {useMarkBookings} from '../useMarkBookings';
import type {Visit} from '../visits';
import {AttendanceChip} from './AttendanceChip';

const MARKS = ['booked', 'attended', 'no_show'] as const;

/** Everything that can be done with one booking. */
export function BookingSheet({booking, chart, onClose}: Visit & {onClose: () => void}): ReactNode {
  const {t} = useTranslation('schedule');
  const format = useFormat();
  const navigation = useNavigate();
  const balanceWords = useBalanceWords();
  const {clientId} = booking;
  const mark = useMarkBookings(clientId);
  const isOnClientScreen = useRoute().name === 'Attendance';
  const isCancelled = booking.attendance === 'cancelled';
  const later = laterInSeries(booking, chart.bookings);
  const closeAnd = (act: PressHandler): unknown => {
    onClose();
    return act();
  };

  return (
    <Sheet
      title={`${format.day(format.dayOf(booking.start), 'weekdayDate')} · ${format.time(booking.start)}–${format.time(bookingEnd(booking))}`}
      onClose={onClose}>
      <Person
        name={chart.client.name}
        detail={balanceWords(chart)}
        trailing={isCancelled && <AttendanceChip booking={booking} />}
      />
      <Segmented
        label={t('clients:tabs.Attendance')}
        value={booking.attendance}
        options={MARKS.map(value => ({value, label: t(`attendance.${value}`)}))}
        onChange={attendance => closeAnd(() => mark(attendance, booking))}
      />
      <Rows>
        {!isOnClientScreen && (
          <Row
            icon={UserRound}
            title={t('openClient')}
            onPress={() => closeAnd(() => navigation.navigate('ClientDetail', {clientId}))}
          />
        )}
        {!isCancelled && (
          <Row
            icon={CalendarClock}
            title={t('move')}
            onPress={() =>
              closeAnd(() => navigation.navigate('BookingForm', {clientId, bookingId: booking.id}))
            }
          />
        )}
        {!isCancelled && (
          <Row
            destructive
            icon={CalendarX}
            title={t('cancel')}
            detail={t('cancelDetail')}
            trailing={false}
            onPress={() => closeAnd(() => mark('cancelled', booking))}
          />
        )}
        {!isCancelled && later.length > 0 && (
          <Row
            destructive
            icon={CalendarOff}
            title={t('cancelLater', {count: later.length})}
            trailing={false}
            onPress={() => closeAnd(() => mark('cancelled', booking, ...later))}
          />
        )}
      </Rows>
    </Sheet>
  );
}
