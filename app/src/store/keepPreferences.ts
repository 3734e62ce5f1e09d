import {openJsonStore, type KeyValueStorage} from '../sync/jsonStore';
import {preferencesChanged, type Preferences} from './preferencesSlice';
import type {AppStore} from './store';

/** The number is the format's version. */
const KEY = 'preferences/1';

/** Loads the stored preferences, and stores every later change. */
export async function keepPreferences(
  store: AppStore,
  storage: KeyValueStorage,
  onFailure: (error: unknown) => void,
): Promise<void> {
  const json = await openJsonStore(storage);
  const [stored = {}] = await json.read<Preferences>([KEY]);
  store.dispatch(preferencesChanged(stored));

  let kept = store.getState().preferences;
  store.subscribe(() => {
    const {preferences} = store.getState();
    if (preferences === kept) return;
    kept = preferences;
    json.write([[KEY, preferences]]).catch(onFailure);
  });
}
