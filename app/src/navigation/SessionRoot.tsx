import {QueryClientProvider} from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ConfirmHost} from '../components/Confirm';
import {Mark} from '../components/Mark';
import {Screen} from '../components/Screen';
import {EmptyState} from '../components/States';
import {showProblem} from '../components/toast';
import {SessionContext, useGate} from '../session/contexts';
import {useAppSelector} from '../store/store';
import {RootStack} from './RootStack';

/** Shows the launch mark, the signed-out screens, or one user's screens inside their session. */
export function SessionRoot({fontsReady}: {fontsReady: boolean}): ReactNode {
  const {t} = useTranslation();
  const gate = useGate();
  const phase = useAppSelector(state => state.session.phase);
  const session = gate.session();

  useEffect(
    () =>
      session?.engine.subscribe(event => {
        if (event.type === 'refused') showProblem(t(`refusals.${event.entry.refusal?.error}`));
      }),
    [session, t],
  );

  if (phase === 'starting' || !fontsReady) {
    return (
      <Screen scrolls={false}>
        <View className="flex-1 items-center justify-center">
          <Mark size={96} />
        </View>
      </Screen>
    );
  }
  if (phase === 'startFailed') {
    return (
      <Screen root title={t('appName')}>
        <EmptyState
          icon={CircleAlert}
          tone="severe"
          title={t('startFailed.title')}
          message={t('startFailed.message')}
          action={{label: t('retry'), onPress: gate.resume}}
        />
      </Screen>
    );
  }

  const screens = (
    <ConfirmHost>
      <RootStack />
    </ConfirmHost>
  );
  if (!session) return screens;
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>{screens}</QueryClientProvider>
    </SessionContext>
  );
}
