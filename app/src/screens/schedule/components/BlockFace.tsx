import {bookingEnd} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useTheme} from '../../../themes/Theme';
import {TONES} from '../../../themes/tones';
import {ATTENDANCE_TONES, type Visit} from '../visits';
import {AttendanceChip} from './AttendanceChip';
import {MarkButtons} from './MarkButtons';

const ROOMY_WIDTH = 220;
const TWO_LINES_HEIGHT = 40;

/** A visit on the timeline. It says as much as its size allows. */
export function BlockFace({
  booking,
  chart: {client},
  width,
  height,
}: Visit & {width: number; height: number}): ReactNode {
  const {t} = useTranslation('schedule');
  const format = useFormat();
  const {colours} = useTheme();
  const {ground, fill, text} = TONES[ATTENDANCE_TONES[booking.attendance]];
  const start = format.time(booking.start);
  const times = `${start}–${format.time(bookingEnd(booking))}`;
  const isRoomy = width >= ROOMY_WIDTH;
  const isTall = height >= TWO_LINES_HEIGHT;
  return (
    <View
      className={`m-px flex-1 flex-row items-center self-stretch overflow-hidden ${ground} ${isRoomy ? 'rounded-xl pr-2.5' : 'rounded-md'}`}>
      <View
        className="self-stretch"
        style={{width: isRoomy ? 4 : 2, backgroundColor: colours[fill]}}
      />
      <View
        role="button"
        aria-label={`${client.name}, ${times}, ${t(`attendance.${booking.attendance}`)}`}
        className={`flex-1 items-start justify-center self-stretch ${isRoomy ? 'px-3' : 'pl-0.5'}`}>
        <Text
          variant={isRoomy ? 'strong' : 'tiny'}
          colour="ink"
          numberOfLines={1}
          className="text-left">
          {width > ROOMY_WIDTH / 2 ? client.name : client.name.split(' ')[0]}
        </Text>
        {isTall && (
          <Text variant={isRoomy ? 'caption' : 'tiny'} colour={text} numberOfLines={1}>
            {isRoomy ? times : start}
          </Text>
        )}
      </View>
      {isRoomy &&
        isTall &&
        (booking.attendance === 'booked' ? (
          <View className="rounded-full bg-card pr-1">
            <MarkButtons booking={booking} name={client.name} />
          </View>
        ) : (
          <AttendanceChip booking={booking} />
        ))}
    </View>
  );
}
