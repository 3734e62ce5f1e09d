import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useFacility, useMe, useToday} from '../../../hooks/me';
import {useEveryMinute} from '../../../hooks/useEveryMinute';
import {useFormat} from '../../../hooks/useFormat';
import {TodayRing} from '../../schedule/components/TodayRing';

function partOfDay(time: string): string {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

export function Greeting(): ReactNode {
  const {t} = useTranslation('home');
  const format = useFormat();
  const name = useMe().profile.displayName;
  const part = useEveryMinute(now => partOfDay(format.time(now)));
  return (
    <Card className="flex-row items-center">
      <View className="flex-1">
        <Text variant="caption">{format.day(useToday(), 'long')}</Text>
        <Text variant="heading" colour="accent" style={{fontSize: 21, lineHeight: 27}}>
          {t(`greeting.${part}`, {name, firstName: name.split(' ')[0]})}
        </Text>
        <Text variant="caption">{useFacility().name}</Text>
      </View>
      <TodayRing />
    </Card>
  );
}
