import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Columns} from '../../components/Columns';
import {Screen} from '../../components/Screen';
import {useCharts} from '../../hooks/clients';
import {useNavigate} from '../../navigation/useNavigate';
import {NoClients} from '../clients/components/NoClients';
import {RenewalsCard} from '../payments/components/RenewalsCard';
import {TodayCard} from '../schedule/components/TodayCard';
import {DeletionNotice} from '../settings/components/DeletionNotice';
import {FetchProgress} from '../sync/components/FetchProgress';
import {SyncChip} from '../sync/components/SyncChip';
import {Greeting} from './components/Greeting';
import {RecentAssessments} from './components/RecentAssessments';

export function HomeScreen(): ReactNode {
  const {t} = useTranslation('home');
  const navigation = useNavigate();
  const charts = useCharts();
  return (
    <Screen root wide title={t('common:tabs.home')} action={<SyncChip />}>
      <Greeting />
      <DeletionNotice />
      <View className="flex-row gap-2.5">
        <Button
          className="shrink grow"
          icon={ClipboardPlus}
          label={t('assessments:new')}
          onPress={() => navigation.navigate('AssessWhom')}
        />
        <Button
          className="shrink grow"
          variant="card"
          icon={UserPlus}
          label={t('clients:new')}
          onPress={() => navigation.navigate('ClientForm')}
        />
      </View>
      <FetchProgress />
      {charts.length === 0 ? (
        <NoClients title={t('noClients')} />
      ) : (
        <Columns>
          <TodayCard />
          <RecentAssessments charts={charts} />
          <RenewalsCard />
        </Columns>
      )}
    </Screen>
  );
}
