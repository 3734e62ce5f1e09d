import {bookingEnd} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useTheme} from '../../../themes/Theme';
import {TONES} from '../../../themes/tones';
import {useStatusTone} from '../../../themes/useStatusTone';
import {ATTENDANCE_TONES, type Visit} from '../visits';
import {AttendanceChip} from './AttendanceChip';
import {MarkButtons} from './MarkButtons';

const FACES = {
  wide: {box: 'rounded-xl pr-2.5', bar: 4, inset: 'px-3', name: 'strong', time: 'caption'},
  medium: {box: 'rounded-lg', bar: 3, inset: 'px-1.5', name: 'label', time: 'tiny'},
  narrow: {box: 'rounded-md', bar: 2, inset: 'pl-0.5', name: 'tiny', time: 'tiny'},
} as const;

function faceFor(width: number): keyof typeof FACES {
  if (width >= 220) return 'wide';
  return width >= 90 ? 'medium' : 'narrow';
}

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
  const {ground, fill, text} = TONES[useStatusTone(ATTENDANCE_TONES[booking.attendance])];
  const start = format.time(booking.start);
  const times = `${start}–${format.time(bookingEnd(booking))}`;
  const size = faceFor(width);
  const face = FACES[size];
  const isTall = height >= TWO_LINES_HEIGHT;
  return (
    <View
      className={`m-px flex-1 flex-row items-center self-stretch overflow-hidden ${ground} ${face.box}`}>
      <View className="self-stretch" style={{width: face.bar, backgroundColor: colours[fill]}} />
      <View
        role="button"
        aria-label={`${client.name}, ${times}, ${t(`attendance.${booking.attendance}`)}`}
        className={`flex-1 items-start justify-center self-stretch ${face.inset}`}>
        <Text variant={face.name} colour="ink" numberOfLines={1} className="text-left">
          {size === 'narrow' ? client.name.split(' ')[0] : client.name}
        </Text>
        {isTall && (
          <Text variant={face.time} colour={text} numberOfLines={1}>
            {size === 'narrow' ? start : times}
          </Text>
        )}
      </View>
      {size === 'wide' &&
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
