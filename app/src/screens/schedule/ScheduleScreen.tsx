import {addDays, weekOf, type Day} from '@plumbline/core';
import {countBy} from 'es-toolkit';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton} from '../../components/Button';
import {Divider} from '../../components/Row';
import {Screen, useBottomClearance} from '../../components/Screen';
import {Segmented} from '../../components/Segmented';
import {Text} from '../../components/Text';
import {useToday} from '../../hooks/me';
import {useFormat} from '../../hooks/useFormat';
import {useNavigate} from '../../navigation/useNavigate';
import {BookingSheet} from './components/BookingSheet';
import {Pager, WeekColumns} from './components/CalendarParts';
import {DayChip} from './components/DayChip';
import {DIARY_LAYOUTS, Diary} from './components/Diary';
import {MonthSheet} from './components/MonthSheet';
import {useVisits} from './visits';

const VIEWS = ['day', 'week'] as const;

export function ScheduleScreen(): ReactNode {
  const {t} = useTranslation('schedule');
  const format = useFormat();
  const navigation = useNavigate();
  const today = useToday();
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');
  // Until a day is chosen the screen follows today, also over midnight.
  const [chosen, setChosen] = useState<Day>();
  const [openedId, setOpenedId] = useState<string>();
  const [monthShown, setMonthShown] = useState(false);

  const day = chosen ?? today;
  const week = weekOf(day);
  // From the Sunday before, whose last booking may run past midnight.
  const visits = useVisits(addDays(week[0] ?? day, -1), 8);
  const counts = countBy(visits, ({booking}) => format.dayOf(booking.start));
  const days = view === 'day' ? [day] : week;
  const opened = visits.find(({booking}) => booking.id === openedId);
  const {gutter, margin} = DIARY_LAYOUTS[view];

  return (
    <Screen
      root
      wide
      scrolls={false}
      title={t('common:tabs.schedule')}
      action={
        <>
          {day !== today && (
            <Button
              variant="link"
              className="rounded-full bg-card px-4"
              label={t('common:today')}
              onPress={() => setChosen(undefined)}
            />
          )}
          <IconButton
            variant="primary"
            label={t('new')}
            icon={CalendarPlus}
            onPress={() => navigation.navigate('BookWhom', {day})}
          />
        </>
      }>
      <View
        className="flex-1 overflow-hidden rounded-card bg-card"
        style={{marginBottom: useBottomClearance()}}>
        <View className="flex-row items-center justify-between py-2.5 pr-2.5">
          <Pager unit="week" onStep={by => setChosen(addDays(day, by * 7))}>
            <Button
              variant="link"
              className="shrink"
              label={format.day(day, 'month')}
              spokenLabel={`${format.day(day, 'month')}, ${t('goToDay')}`}
              onPress={() => setMonthShown(true)}
            />
          </Pager>
          <View className="w-[140px]">
            <Segmented
              label={t('view')}
              value={view}
              onChange={setView}
              options={VIEWS.map(value => ({value, label: t(`views.${value}`)}))}
            />
          </View>
        </View>
        <View
          className="pb-2"
          style={{paddingLeft: view === 'week' ? gutter : margin, paddingRight: margin}}>
          <WeekColumns
            week={week}
            renderDay={each => (
              <DayChip
                day={each}
                chosen={day}
                today={today}
                bookings={counts[each] ?? 0}
                onChoose={() => {
                  setChosen(each);
                  setView('day');
                }}
              />
            )}
          />
        </View>
        {!days.some(each => counts[each]) && (
          <Text variant="caption" className="px-4 pb-2.5 text-center">
            {t(`empty.${view}`)}
          </Text>
        )}
        <Divider />
        <Diary
          days={days}
          visits={visits}
          onOpen={({booking}) => setOpenedId(booking.id)}
          onBook={at => navigation.navigate('BookWhom', at)}
        />
      </View>
      {opened && <BookingSheet {...opened} onClose={() => setOpenedId(undefined)} />}
      {monthShown && (
        <MonthSheet
          chosen={day}
          onClose={picked => {
            setChosen(picked);
            setMonthShown(false);
          }}
        />
      )}
    </Screen>
  );
}
