// The library's own JavaScript, over a fake of its native module.
const {NativeModules} = require('react-native');

const items = new Map();

NativeModules.RNKeychainManager = {
  setGenericPasswordForOptions: jest.fn(async ({service}, username, password) => {
    items.set(service, {service, username, password});
    return {service};
  }),
  getGenericPasswordForOptions: jest.fn(async ({service}) => items.get(service) ?? false),
  resetGenericPasswordForOptions: async ({service}) => items.delete(service),
};

module.exports = jest.requireActual('react-native-keychain');
