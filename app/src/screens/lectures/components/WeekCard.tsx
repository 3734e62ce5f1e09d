import {daysBetween, secureUrlOf, weekAround, type Day, type Lecture} from '@plumbline/core';
import Pencil from 'lucide-react-native/icons/pencil';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Row, Rows} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useToday} from '../../../hooks/me';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../navigation/useNavigate';
import {usePeriodWords} from '../../stats/usePeriodWords';

const NAMED_WEEKS: Record<number, string> = {[-7]: 'last', 0: 'this', 7: 'next'};

function DateBadge({day}: {day: Day}): ReactNode {
  const format = useFormat();
  return (
    <View
      accessible
      role="img"
      aria-label={format.day(day, 'long')}
      className="min-h-[48px] min-w-[48px] items-center justify-center rounded-control bg-tint">
      <Text variant="tiny" colour="accent">
        {format.day(day, 'weekday')}
      </Text>
      <Text variant="heading" colour="accent">
        {Number(day.slice(8))}
      </Text>
    </View>
  );
}

export function WeekCard({
  monday,
  lectures,
  editable,
}: {
  monday: Day;
  lectures: Lecture[];
  editable: boolean;
}): ReactNode {
  const {t} = useTranslation('lectures');
  const format = useFormat();
  const navigation = useNavigate();
  const dates = usePeriodWords()(weekAround(monday));
  const name = NAMED_WEEKS[daysBetween(weekAround(useToday()).from, monday)];
  return (
    <Card
      title={t(`weeks.${name ?? 'of'}`, {day: format.day(monday)})}
      action={name && <Text variant="caption">{dates}</Text>}>
      <Rows>
        {lectures.map(lecture => (
          <Row
            key={lecture.id}
            leading={<DateBadge day={lecture.date} />}
            title={lecture.title}
            detail={
              <Text variant="caption" colour="accent">
                {lecture.linkText || secureUrlOf(lecture.url)?.host}
              </Text>
            }
            onPress={() => navigation.navigate('Lecture', {lecture})}
            controls={
              editable && (
                <IconButton
                  variant="bare"
                  icon={Pencil}
                  label={t('editNamed', {title: lecture.title})}
                  onPress={() => navigation.navigate('LectureForm', {lecture})}
                />
              )
            }
          />
        ))}
      </Rows>
    </Card>
  );
}
