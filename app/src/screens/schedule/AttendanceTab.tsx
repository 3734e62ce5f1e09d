import {addDays, instantAt, type Bundle} from '@plumbline/core';
import {partition, sortBy} from 'es-toolkit';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {PagedRows} from '../../components/PagedRows';
import {EmptyState} from '../../components/States';
import {Text} from '../../components/Text';
import {useFacility, useToday} from '../../hooks/me';
import {useFormat} from '../../hooks/useFormat';
import {useNavigate} from '../../navigation/useNavigate';
import {ClientTab} from '../clients/components/ClientTab';
import {AttendanceSummary} from './components/AttendanceSummary';
import {VisitRow} from './components/VisitRow';

export function AttendanceTab({bundle}: {bundle: Bundle}): ReactNode {
  const {t} = useTranslation('schedule');
  const format = useFormat();
  const navigation = useNavigate();
  const {timeZone} = useFacility();
  const today = useToday();
  const todayBegins = instantAt(today, '00:00', timeZone);
  const tomorrowBegins = instantAt(addDays(today, 1), '00:00', timeZone);
  const [upcoming, past] = partition(
    sortBy(bundle.bookings, ['start']),
    ({start, attendance}) => start >= (attendance === 'booked' ? todayBegins : tomorrowBegins),
  );
  const lists = [
    {title: t('tab.upcoming'), bookings: upcoming, pageSize: 3},
    {title: t('tab.history'), bookings: past.reverse(), pageSize: 8},
  ];

  return (
    <ClientTab bundle={bundle}>
      <AttendanceSummary bookings={bundle.bookings} />
      <Button
        icon={CalendarPlus}
        label={t('new')}
        onPress={() => navigation.navigate('BookingForm', {clientId: bundle.client.id})}
      />
      {bundle.bookings.length === 0 && (
        <EmptyState
          icon={CalendarCheck}
          title={t('tab.emptyTitle')}
          message={t('tab.emptyMessage')}
        />
      )}
      {lists
        .filter(({bookings}) => bookings.length > 0)
        .map(({title, bookings, pageSize}) => (
          <Card key={title} title={title}>
            <PagedRows
              items={bookings}
              pageSize={pageSize}
              renderRow={booking => {
                const day = format.dayOf(booking.start);
                return (
                  <VisitRow
                    key={booking.id}
                    booking={booking}
                    chart={bundle}
                    isDue={day <= today}
                    leading={
                      <View className="h-10 w-10 items-center justify-center rounded-full bg-tint">
                        <Text variant="chip" colour="accent" allowFontScaling={false}>
                          {format.day(day, 'weekday')}
                        </Text>
                      </View>
                    }
                    title={day === today ? t('common:today') : format.day(day)}
                    detail={`${format.time(booking.start)} · ${t('minutes', {minutes: booking.durationMin})}`}
                  />
                );
              }}
            />
          </Card>
        ))}
    </ClientTab>
  );
}
