import './frame';
import {App} from '@plumbline/app/src/App';
import {i18next} from '@plumbline/app/src/i18n/i18n';
import {registerRootComponent} from 'expo';
import {useSyncExternalStore, type ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import {apiUrl} from './apiUrl';
import {BenchPanel} from './bench/BenchPanel';
import {browserDevice} from './browserDevice';
import {addHangulFallback} from './hangulFont';
import {takeover} from './tabSecureStore';

function BrowserApp(): ReactNode {
  if (useSyncExternalStore(takeover.subscribe, takeover.happened)) {
    return (
      <p style={{margin: 'auto', padding: 24}}>
        This user is now open in another tab. Reload to go on here.
      </p>
    );
  }
  return <App device={browserDevice} apiUrl={apiUrl} />;
}

// A missing string is a console error, which fails any browser test that meets it.
i18next.options.saveMissing = true;
i18next.options.missingKeyHandler = (_, area, key) =>
  console.error(`Missing string ${area}:${key}`);
i18next.on('languageChanged', language => (document.documentElement.lang = language));

addHangulFallback();
registerRootComponent(BrowserApp);
createRoot(document.getElementById('bench') ?? document.body).render(<BenchPanel />);
