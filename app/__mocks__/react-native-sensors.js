// The library's own JavaScript, over fakes of its native modules.
const {NativeModules} = require('react-native');

for (const name of ['RNSensorsAccelerometer', 'RNSensorsGyroscope']) {
  const sensor = {
    available: true,
    interval: 0,
    /** The interval that it was started with, or null while it is stopped. */
    runningAt: null,
    isAvailable: async () => {
      if (!sensor.available) throw new Error(`No ${name} found`);
    },
    setUpdateInterval: interval => (sensor.interval = interval),
    startUpdates: () => (sensor.runningAt = sensor.interval),
    stopUpdates: () => (sensor.runningAt = null),
    addListener: () => undefined,
    removeListeners: () => undefined,
  };
  NativeModules[name] = sensor;
}

module.exports = jest.requireActual('react-native-sensors');
