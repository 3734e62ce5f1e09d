// The library's own JavaScript runs. Only the native module that hears its decisions is faked.
const {NativeModules} = require('react-native');

NativeModules.RNCWebViewModule = {shouldStartLoadWithLockIdentifier: jest.fn()};

module.exports = jest.requireActual('react-native-webview');
