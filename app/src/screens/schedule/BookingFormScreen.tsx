import {
  MAX_REPEAT_WEEKS,
  attendanceTally,
  laterInSeries,
  nextUsualStart,
  sessionsLeft,
  trainsClient,
  type Chart,
  type WallTime,
} from '@plumbline/core';
import {maxBy} from 'es-toolkit';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {DateField} from '../../components/DateField';
import {Field} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {Person} from '../../components/Person';
import {Notice} from '../../components/States';
import {showToast} from '../../components/toast';
import {Toggle} from '../../components/Toggles';
import {WithClient} from '../../components/WithClient';
import {useCharts, useSave} from '../../hooks/clients';
import {useFacility, useMe} from '../../hooks/me';
import {useForm} from '../../hooks/useForm';
import {useFormat} from '../../hooks/useFormat';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import type {ScreenProps} from '../../navigation/routes';
import {CountField} from '../payments/components/CountField';
import {useBalanceWords} from '../payments/useBalanceWords';
import {changesFor, checkBookingForm, clashesWith, planSlots} from './bookingForm';
import {TimeField} from './components/TimeField';

const USUAL_MINUTES = [30, 45, 50, 60, 90];
const FIRST_BOOKING_MINUTES = 50;
const USUAL_WEEKS = 4;

/** As many weeks as the client has sessions that are paid for and not yet booked. */
function weeksToOffer(chart: Chart): number {
  const unbooked = sessionsLeft(chart) - attendanceTally(chart.bookings).booked;
  return unbooked > 1 ? Math.min(unbooked, MAX_REPEAT_WEEKS) : USUAL_WEEKS;
}

function BookingForm({
  chart,
  route,
  navigation,
}: ScreenProps<'BookingForm'> & {chart: Chart}): ReactNode {
  const {t} = useTranslation('schedule');
  const format = useFormat();
  const save = useSave();
  const balanceWords = useBalanceWords();
  const {timeZone} = useFacility();
  const ownCharts = useCharts();
  const diary = trainsClient(useMe().profile, chart.client) ? ownCharts : [chart];
  const [moving] = useState(chart.bookings.find(({id}) => id === route.params.bookingId));

  function openingTime(now: number): WallTime {
    if (moving) return {day: format.dayOf(moving.start), time: format.time(moving.start)};
    const usual = nextUsualStart(now, timeZone);
    const {day = usual.day, time} = route.params;
    // Late in the evening today has no usual start left, so the form moves on to tomorrow.
    return !time && day === format.dayOf(now) ? usual : {day, time: time ?? usual.time};
  }

  const [initialValues] = useState(() => {
    const model = moving ?? maxBy(chart.bookings, ({start}) => Date.parse(start));
    return {
      ...openingTime(Date.now()),
      durationMin: String(model?.durationMin ?? FIRST_BOOKING_MINUTES),
      weekly: false,
      weeks: String(weeksToOffer(chart)),
    };
  });
  const form = useForm({
    initialValues,
    check: checkBookingForm,
    onSubmit: async request => {
      const changes = changesFor(planSlots(request, moving, chart, timeZone));
      if (!(await save(chart.client.id, ...changes))) return;
      showToast(
        t(moving ? 'moved' : 'booked', {
          count: changes.length,
          day: format.day(request.day, 'weekdayDate'),
          time: request.time,
        }),
      );
      navigation.goBack();
    },
  });
  useLeaveGuard(form);

  const checked = checkBookingForm(form.values);
  const slots = checked.problems ? [] : planSlots(checked.value, moving, chart, timeZone);
  // Once they are saved, the new bookings would clash with themselves.
  const [clash, ...moreClashes] =
    form.isSubmitting || !navigation.isFocused() ? [] : clashesWith(slots, diary, timeZone);
  const lastStart = slots.at(-1)?.start;
  const laterCount = moving ? laterInSeries(moving, chart.bookings).length : 0;
  const dayOf = (start: string): string => format.day(format.dayOf(start), 'weekdayDate');

  return (
    <FormScreen
      title={t(moving ? 'move' : 'new')}
      submitLabel={t(clash ? 'form.saveAnyway' : 'common:save')}
      form={form}>
      <Person name={chart.client.name} detail={balanceWords(chart)} />
      <DateField label={t('form.day')} {...form.text('day', 'time')} />
      <TimeField label={t('form.time')} {...form.text('time', 'durationMin')} />
      {clash && (
        <Notice
          tone="mild"
          icon={TriangleAlert}
          text={t(moreClashes.length > 0 ? 'form.overlapsSeveral' : 'form.overlaps', {
            name: clash.chart.client.name,
            day: dayOf(clash.booking.start),
            time: format.time(clash.booking.start),
            more: moreClashes.length,
          })}
        />
      )}
      <CountField
        label={t('form.duration')}
        trailing={t('form.minutes')}
        usual={USUAL_MINUTES}
        {...form.text('durationMin')}
      />
      {!moving && <Toggle label={t('form.weekly')} {...form.field('weekly')} />}
      {!moving && form.values.weekly && (
        <Field
          label={t('form.weeks')}
          inputMode="numeric"
          hint={lastStart && t('form.lastOn', {day: dayOf(lastStart)})}
          {...form.text('weeks')}
        />
      )}
      {laterCount > 0 && (
        <Toggle label={t('form.moveLater', {count: laterCount})} {...form.field('weekly')} />
      )}
    </FormScreen>
  );
}

export function BookingFormScreen(props: ScreenProps<'BookingForm'>): ReactNode {
  return (
    <WithClient clientId={props.route.params.clientId}>
      {bundle => <BookingForm {...props} chart={bundle} />}
    </WithClient>
  );
}
