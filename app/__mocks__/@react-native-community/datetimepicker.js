// The library's own JavaScript, over fakes of Android's dialogs.
const {NativeModules} = require('react-native');

const dialog = {open: jest.fn(), dismiss: jest.fn()};
for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
  NativeModules[`RNC${name}Picker`] = dialog;

module.exports = jest.requireActual('@react-native-community/datetimepicker');
