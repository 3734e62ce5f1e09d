import type {Day, WallTime} from '@plumbline/core';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Text} from '../../../components/Text';
import {useFacility, useToday} from '../../../hooks/me';
import {useEveryMinute} from '../../../hooks/useEveryMinute';
import {useFormat} from '../../../hooks/useFormat';
import {bookedBlocks, freeBlocks, hoursShown, minutesOf, timeOf} from '../blocks';
import type {Visit} from '../visits';
import {BlockColumns} from './BlockColumns';
import {BlockFace} from './BlockFace';

export const DIARY_LAYOUTS = {
  day: {hourHeight: 100, gutter: 52, margin: 8},
  week: {hourHeight: 50, gutter: 26, margin: 2},
};

interface Props {
  days: Day[];
  visits: Visit[];
  onOpen: (visit: Visit) => void;
  onBook: (at: WallTime) => void;
}

/** One day or one week, hour by hour. */
export function Diary({days, visits, onOpen, onBook}: Props): ReactNode {
  const {t} = useTranslation('schedule');
  const format = useFormat();
  const scroller = useRef<ScrollView>(null);
  const [fullWidth, setFullWidth] = useState(0);
  const isWeek = days.length > 1;
  const {hourHeight, gutter, margin} = DIARY_LAYOUTS[isWeek ? 'week' : 'day'];
  const width = fullWidth - gutter - margin;

  const booked = bookedBlocks(visits, days, useFacility().timeZone);
  const hours = hoursShown(booked);
  const [firstHour = 0] = hours;
  const topOf = (minutes: number): number => (minutes / 60 - firstHour) * hourHeight;
  const now = useEveryMinute(moment => minutesOf(format.time(moment)));
  const todayColumn = days.indexOf(useToday());

  const open = booked.filter(({visit}) => isWeek || visit?.booking.attendance === 'booked');
  const starts = (open.length > 0 ? open : booked).map(({from}) => from);
  const opensAt = topOf(starts.length > 0 ? Math.min(...starts) - 30 : 0);
  const page = `${days.join()} ${booked.length} ${fullWidth}`;
  const scrolledFor = useRef('');
  useEffect(() => {
    // Marking a visit changes `opensAt` too, but must not move the page under the thumb.
    if (scrolledFor.current !== page)
      scroller.current?.scrollTo({y: Math.max(0, opensAt), animated: false});
    scrolledFor.current = page;
  }, [page, opensAt]);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      // A covered screen measures 0.
      onLayout={({nativeEvent: {layout}}) => setFullWidth(known => layout.width || known)}>
      <View className="mt-3 flex-row" style={{height: hours.length * hourHeight}}>
        <View aria-hidden className="-mt-[7px]" style={{width: gutter}}>
          {hours.map(hour => (
            <Text
              key={hour}
              variant="tiny"
              allowFontScaling={false}
              className="text-center"
              style={{height: hourHeight}}>
              {isWeek ? hour : timeOf(hour * 60)}
            </Text>
          ))}
        </View>
        {width > 0 && (
          <View className="overflow-hidden border-t border-line" style={{width}}>
            {isWeek && (
              <View className="absolute inset-0 flex-row">
                {days.map(day => (
                  <View key={day} className="flex-1 border-l border-line" />
                ))}
              </View>
            )}
            <BlockColumns
              {...{days, firstHour, hourHeight, width}}
              hourCount={hours.length}
              blocks={
                isWeek ? booked : [...booked, ...days.flatMap(day => freeBlocks(day, booked))]
              }
              onPress={({visit, day, from}) =>
                visit ? onOpen(visit) : onBook({day, time: timeOf(from)})
              }
              renderBlock={({visit, from}, size) =>
                visit ? (
                  <BlockFace {...visit} width={size.width} height={size.height} />
                ) : (
                  <View
                    role="button"
                    aria-label={t('bookAt', {time: timeOf(from)})}
                    className="flex-1 self-stretch"
                  />
                )
              }
            />
            {todayColumn >= 0 && (
              <View
                className="absolute h-0.5 rounded-full bg-severe-fill"
                style={{
                  pointerEvents: 'none',
                  top: topOf(now),
                  left: (width / days.length) * todayColumn,
                  width: width / days.length,
                }}
              />
            )}
          </View>
        )}
      </View>
    </ScrollView>
  );
}
