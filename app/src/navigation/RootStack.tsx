import {belongsTo, type Me} from '@plumbline/core';
import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactNode} from 'react';
import {CrashBoundary} from '../components/CrashBoundary';
import {useDevice} from '../native/device';
import {adminScreens} from '../screens/admin/routes';
import {analysisScreens} from '../screens/analysis/routes';
import {assessmentsScreens} from '../screens/assessments/routes';
import {authScreens} from '../screens/auth/routes';
import {classroomScreens} from '../screens/classroom/routes';
import {clientsScreens} from '../screens/clients/routes';
import {dynamicScreens} from '../screens/dynamic/routes';
import {fitnessScreens} from '../screens/fitness/routes';
import {injuriesScreens} from '../screens/injuries/routes';
import {lecturesScreens} from '../screens/lectures/routes';
import {paymentsScreens} from '../screens/payments/routes';
import {postureScreens} from '../screens/posture/routes';
import {programScreens} from '../screens/program/routes';
import {progressScreens} from '../screens/progress/routes';
import {romScreens} from '../screens/rom/routes';
import {scheduleScreens} from '../screens/schedule/routes';
import {settingsScreens} from '../screens/settings/routes';
import {specialScreens} from '../screens/special/routes';
import {syncScreens} from '../screens/sync/routes';
import {transferScreens} from '../screens/transfer/routes';
import {welcomeScreens} from '../screens/welcome/routes';
import {useAppSelector} from '../store/store';
import {useTheme} from '../themes/Theme';
import {MainTabs} from './MainTabs';

const Stack = createNativeStackNavigator();

const ANY_ACCOUNT = {...classroomScreens, ...settingsScreens, ...syncScreens};

/** The screens that each kind of user can reach, and the one they start on. */
const STAGES = {
  signedOut: {first: 'SignIn', screens: authScreens},
  student: {first: 'StudentHome', screens: {...ANY_ACCOUNT, ...welcomeScreens}},
  staff: {
    first: 'Main',
    screens: {
      Main: MainTabs,
      ...ANY_ACCOUNT,
      ...clientsScreens,
      ...transferScreens,
      ...assessmentsScreens,
      ...romScreens,
      ...fitnessScreens,
      ...specialScreens,
      ...postureScreens,
      ...dynamicScreens,
      ...analysisScreens,
      ...programScreens,
      ...progressScreens,
      ...scheduleScreens,
      ...paymentsScreens,
      ...injuriesScreens,
      ...adminScreens,
      ...lecturesScreens,
    },
  },
};

function stageOf(me: Me | null): keyof typeof STAGES {
  if (!me) return 'signedOut';
  return belongsTo(me.profile, 'staff') ? 'staff' : 'student';
}

export function RootStack(): ReactNode {
  const {reportCrash} = useDevice();
  const {scheme} = useTheme();
  const stage = useAppSelector(state => stageOf(state.session.me));
  const {first, screens} = STAGES[stage];
  return (
    <NavigationContainer
      key={stage}
      theme={scheme === 'dark' ? DarkTheme : DefaultTheme}
      documentTitle={{enabled: false}}>
      <Stack.Navigator
        initialRouteName={first}
        // Swiping back starts at the edge only: from anywhere, it would take a slider's drag.
        screenOptions={{headerShown: false, fullScreenGestureEnabled: false}}
        screenLayout={({route, children}) => (
          <CrashBoundary report={reportCrash} canGoBack={route.name !== first}>
            {children}
          </CrashBoundary>
        )}>
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
