import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';
import {createTurns} from '../lib/inTurn';
import type {SecureStore} from './device';

const ITEM = {service: 'app.plumbline.sign-in'};
const INSTALL_MARKER = 'installed';

export function createPhoneSecureStore(): SecureStore {
  const markers = createAsyncStorage('plumbline-install');
  // iOS saves by deleting and then inserting, so a read in between would find nothing.
  const inTurn = createTurns();

  // An iOS keychain item outlives the app, and would sign a new install in as the last user.
  async function forgetEarlierInstall(): Promise<void> {
    if (await markers.getItem(INSTALL_MARKER)) return;
    await Keychain.resetGenericPassword(ITEM);
    await markers.setItem(INSTALL_MARKER, 'yes');
  }

  return {
    read: () =>
      inTurn(async () => {
        await forgetEarlierInstall();
        const item = await Keychain.getGenericPassword(ITEM);
        return item ? item.password : null;
      }),
    write: secret =>
      inTurn(async () => {
        const saved = await Keychain.setGenericPassword('plumbline', secret, {
          ...ITEM,
          accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
        if (!saved) throw new Error('The keystore refused the item');
      }),
    clear: () =>
      inTurn(async () => {
        await Keychain.resetGenericPassword(ITEM);
      }),
  };
}
