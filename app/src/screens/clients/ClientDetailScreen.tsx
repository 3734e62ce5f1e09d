import type {Bundle} from '@plumbline/core';
import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import Bandage from 'lucide-react-native/icons/bandage';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Wallet from 'lucide-react-native/icons/wallet';
import {memo, type ComponentType, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {WithClient} from '../../components/WithClient';
import {PillTabBar} from '../../navigation/PillTabBar';
import type {ScreenProps} from '../../navigation/routes';
import {FindingsTab} from '../analysis/FindingsTab';
import {InjuriesTab} from '../injuries/InjuriesTab';
import {PaymentsTab} from '../payments/PaymentsTab';
import {ProgramTab} from '../program/ProgramTab';
import {AttendanceTab} from '../schedule/AttendanceTab';
import {AssessmentsTab} from './AssessmentsTab';
import type {ClientTabName} from './routes';

const Tabs = createBottomTabNavigator();

// Memoised, or every tab visited so far would be drawn again at each change of tab.
const TABS: Record<ClientTabName, ComponentType<{bundle: Bundle}>> = {
  Assessments: memo(AssessmentsTab),
  Findings: memo(FindingsTab),
  Program: memo(ProgramTab),
  Injuries: memo(InjuriesTab),
  Attendance: memo(AttendanceTab),
  Payments: memo(PaymentsTab),
};

const ICONS = {
  Assessments: ClipboardList,
  Findings: ScanSearch,
  Program: Dumbbell,
  Injuries: Bandage,
  Attendance: CalendarCheck,
  Payments: Wallet,
};

export function ClientDetailScreen({route}: ScreenProps<'ClientDetail'>): ReactNode {
  const {t} = useTranslation('clients');
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{headerShown: false}}
      tabBar={bar => <PillTabBar {...bar} icons={ICONS} />}>
      {Object.entries(TABS).map(([name, Tab]) => (
        <Tabs.Screen key={name} name={name} options={{title: t(`tabs.${name}`)}}>
          {() => (
            <WithClient clientId={route.params.clientId}>
              {bundle => <Tab bundle={bundle} />}
            </WithClient>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
