import '../global.css';
import {useFonts} from 'expo-font';
import {useEffect, useState, type ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {DockShieldHost} from './components/DoubleTapGuard';
import {ToastHost, showFailure} from './components/toast';
import {i18next, systemLanguage} from './i18n/i18n';
import {DeviceContext, type Device} from './native/device';
import {SessionRoot} from './navigation/SessionRoot';
import {GateContext} from './session/contexts';
import {createGate} from './session/gate';
import {keepPreferences} from './store/keepPreferences';
import {createAppStore, type AppStore} from './store/store';
import {FONT_FILES} from './themes/fonts';
import {Themed} from './themes/Theme';

function followLanguage(store: AppStore): () => void {
  return store.subscribe(() => {
    const language = store.getState().preferences.language ?? systemLanguage();
    if (language !== i18next.language) void i18next.changeLanguage(language);
  });
}

export function App({device, apiUrl}: {device: Device; apiUrl: string}): ReactNode {
  const [store] = useState(createAppStore);
  const [gate] = useState(() => createGate(device, apiUrl, store));
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);

  useEffect(() => {
    void keepPreferences(store, device.openStorage('plumbline'), showFailure)
      .catch(showFailure)
      .then(gate.resume);
    return followLanguage(store);
  }, [store, gate, device]);

  return (
    <GestureHandlerRootView style={{flex: 1}}>
      <SafeAreaProvider>
        <DeviceContext value={device}>
          <Provider store={store}>
            <GateContext value={gate}>
              <Themed>
                <DockShieldHost>
                  <SessionRoot fontsReady={fontsLoaded || fontError !== null} />
                </DockShieldHost>
                <ToastHost />
              </Themed>
            </GateContext>
          </Provider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
