import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {NativeModules} from 'react-native';
import {createPhoneSecureStore} from './phoneSecureStore';

async function storeHolding(secret) {
  const store = createPhoneSecureStore();
  await store.read();
  await store.write(secret);
  return store;
}

test('a secret survives a restart, stays on this device and asks for no biometrics', async () => {
  await storeHolding('tokens');
  expect(await createPhoneSecureStore().read()).toBe('tokens');
  expect(
    NativeModules.RNKeychainManager.setGenericPasswordForOptions.mock.lastCall[0],
  ).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test("a new install does not inherit the last one's sign-in", async () => {
  await storeHolding('tokens');
  await createAsyncStorage('plumbline-install').clear();
  expect(await createPhoneSecureStore().read()).toBeNull();
});

test('a keystore that cannot be read just now loses nothing', async () => {
  const store = await storeHolding('tokens');
  NativeModules.RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('locked'),
  );
  await expect(store.read()).rejects.toThrow('locked');
  expect(await store.read()).toBe('tokens');
});
