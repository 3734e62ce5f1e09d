import {addDays, weekOf, type Day} from '@plumbline/core';
import {countBy} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Calendar, type DateData} from 'react-native-calendars';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useToday} from '../../../hooks/me';
import {useFormat} from '../../../hooks/useFormat';
import {useVisits} from '../visits';
import {Pager, WeekColumns} from './CalendarParts';
import {DayChip} from './DayChip';

const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

/** Room for six weeks, so that the arrows stay under the thumb from month to month. */
const MONTH_HEIGHT = 320;

/** A month at a glance, for going to a distant day. */
export function MonthSheet({
  chosen,
  onClose,
}: {
  chosen: Day;
  onClose: (chosen: Day) => void;
}): ReactNode {
  const {t} = useTranslation('schedule');
  const format = useFormat();
  const today = useToday();
  const [month, setMonth] = useState(firstOfMonth(chosen));
  const counts = countBy(useVisits(month, 31), ({booking}) => format.dayOf(booking.start));
  return (
    <Sheet title={t('goToDay')} onClose={() => onClose(chosen)}>
      <Pager unit="month" onStep={by => setMonth(firstOfMonth(addDays(month, 15 + by * 30)))}>
        <Text variant="action">{format.day(month, 'longMonth')}</Text>
      </Pager>
      <Calendar
        key={month}
        initialDate={month}
        firstDay={1}
        hideExtraDays
        style={{minHeight: MONTH_HEIGHT, paddingLeft: 0, paddingRight: 0}}
        theme={{calendarBackground: 'transparent', weekVerticalMargin: 3}}
        customHeader={() => <WeekColumns week={weekOf(month)} />}
        dayComponent={({date}: {date?: DateData}) =>
          date && (
            <DayChip
              day={date.dateString}
              chosen={chosen}
              today={today}
              bookings={counts[date.dateString] ?? 0}
              onChoose={onClose}
            />
          )
        }
      />
    </Sheet>
  );
}
