import Check from 'lucide-react-native/icons/check';
import UserX from 'lucide-react-native/icons/user-x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {IconBadge} from '../../../components/Icon';
import {useMarkBookings} from '../useMarkBookings';
import {ATTENDANCE_TONES, type Visit} from '../visits';

const MARKS = [
  ['no_show', UserX],
  ['attended', Check],
] as const;

/** No-show and Attended, each one tap. `name` tells a screen reader which booking is meant. */
export function MarkButtons({booking, name}: Pick<Visit, 'booking'> & {name: string}): ReactNode {
  const {t} = useTranslation('schedule');
  const mark = useMarkBookings(booking.clientId);
  return (
    <View className="-mr-1 flex-row">
      {MARKS.map(([attendance, icon]) => (
        <Pressable
          key={attendance}
          role="button"
          aria-label={`${t(`attendance.${attendance}`)}: ${name}`}
          onPress={() => void mark(attendance, booking)}
          className="h-11 w-11 items-center justify-center active:opacity-60">
          <IconBadge shape={icon} size={36} tone={ATTENDANCE_TONES[attendance]} />
        </Pressable>
      ))}
    </View>
  );
}
