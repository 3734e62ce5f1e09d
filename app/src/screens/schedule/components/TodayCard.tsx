import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {PagedRows} from '../../../components/PagedRows';
import {Text} from '../../../components/Text';
import {useToday} from '../../../hooks/me';
import {useFormat} from '../../../hooks/useFormat';
import {useNavigate} from '../../../navigation/useNavigate';
import {useBalanceWords} from '../../payments/useBalanceWords';
import {useVisits} from '../visits';
import {VisitRow} from './VisitRow';

export function TodayCard(): ReactNode {
  const {t} = useTranslation('schedule');
  const format = useFormat();
  const navigation = useNavigate();
  const balanceWords = useBalanceWords();
  const today = useToday();
  const visits = useVisits(today);
  return (
    <Card
      title={t('common:today')}
      action={
        <Button
          variant="link"
          label={t('common:tabs.schedule')}
          onPress={() => navigation.navigate('Main', {screen: 'Schedule'})}
        />
      }>
      {visits.length === 0 ? (
        <>
          <Text colour="soft">{t('today.empty')}</Text>
          <Button
            variant="tinted"
            icon={CalendarPlus}
            label={t('today.book')}
            onPress={() => navigation.navigate('BookWhom', {})}
          />
        </>
      ) : (
        <PagedRows
          items={visits}
          renderRow={({booking, chart}) => (
            <VisitRow
              key={booking.id}
              isDue
              booking={booking}
              chart={chart}
              leading={
                <Text variant="strong" className="min-w-[44px]">
                  {format.time(booking.start)}
                </Text>
              }
              title={chart.client.name}
              detail={`${t('minutes', {minutes: booking.durationMin})} · ${balanceWords(chart)}`}
            />
          )}
        />
      )}
    </Card>
  );
}
