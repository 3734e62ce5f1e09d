import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Users from 'lucide-react-native/icons/users';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ClientsScreen} from '../screens/clients/ClientsScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {ScheduleScreen} from '../screens/schedule/ScheduleScreen';
import {MoreScreen} from '../screens/settings/MoreScreen';
import {StatsScreen} from '../screens/stats/StatsScreen';
import {PillTabBar} from './PillTabBar';
import type {MainTabRoutes} from './routes';

const Tabs = createBottomTabNavigator<MainTabRoutes>();
const ICONS = {
  Home: House,
  Clients: Users,
  Schedule: CalendarDays,
  Stats: ChartColumn,
  More: LayoutGrid,
};

export function MainTabs(): ReactNode {
  const {t} = useTranslation();
  return (
    <Tabs.Navigator
      screenOptions={{headerShown: false}}
      tabBar={bar => <PillTabBar {...bar} icons={ICONS} />}>
      <Tabs.Screen name="Home" component={HomeScreen} options={{title: t('tabs.home')}} />
      <Tabs.Screen name="Clients" component={ClientsScreen} options={{title: t('tabs.clients')}} />
      <Tabs.Screen
        name="Schedule"
        component={ScheduleScreen}
        options={{title: t('tabs.schedule')}}
      />
      <Tabs.Screen name="Stats" component={StatsScreen} options={{title: t('tabs.stats')}} />
      <Tabs.Screen name="More" component={MoreScreen} options={{title: t('tabs.more')}} />
    </Tabs.Navigator>
  );
}
