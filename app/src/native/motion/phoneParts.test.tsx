const settle = () => new Promise(resolve => setTimeout(resolve));

/** The library remembers which sensors exist, so each phone gets a fresh copy of it. */
function phoneWithout(missing?: 'Accelerometer' | 'Gyroscope') {
  jest.resetModules();
  const {phoneMotionParts} = jest.requireActual('./phoneParts');
  const {DeviceEventEmitter, NativeModules, Platform} = jest.requireActual('react-native');
  const sensors = [NativeModules.RNSensorsAccelerometer, NativeModules.RNSensorsGyroscope];
  if (missing) NativeModules[`RNSensors${missing}`].available = false;
  const onSample = jest.fn();
  const onMissing = jest.fn();
  const faceUp = {x: 0, y: 0, z: Platform.OS === 'ios' ? -1 : 9.80665};
  return {
    onSample,
    onMissing,
    stop: phoneMotionParts.watchMotion(onSample, onMissing),
    intervals: () => sensors.map(sensor => sensor.runningAt),
    lieFaceUp: timestamp =>
      DeviceEventEmitter.emit('RNSensorsAccelerometer', {...faceUp, timestamp}),
    turn: timestamp =>
      DeviceEventEmitter.emit('RNSensorsGyroscope', {x: 0.1, y: 0.2, z: 0.3, timestamp}),
  };
}

const FACE_UP = [expect.closeTo(0), expect.closeTo(0), expect.closeTo(9.807)];

test('both sensors start at the set rate, pair up in one set of units, and stop', async () => {
  const phone = phoneWithout();
  await settle();
  expect(phone.intervals()).toEqual([10, 10]);

  phone.turn(995);
  phone.lieFaceUp(1000);
  phone.turn(1005);
  // By now the accelerometer has stalled.
  phone.turn(1400);
  expect(phone.onSample.mock.calls).toEqual([
    [{timeMs: 1005, acceleration: FACE_UP, rotationRate: [0.1, 0.2, 0.3]}],
  ]);

  phone.stop();
  expect(phone.intervals()).toEqual([null, null]);
});

test('stopping before the sensors have been found leaves none running', async () => {
  const phone = phoneWithout();
  phone.stop();
  await settle();
  expect(phone.intervals()).toEqual([null, null]);
});

test('without a gyroscope the accelerometer still gives samples', async () => {
  const phone = phoneWithout('Gyroscope');
  await settle();
  phone.lieFaceUp(1000);
  expect(phone.onSample.mock.calls).toEqual([
    [{timeMs: 1000, acceleration: FACE_UP, rotationRate: null}],
  ]);
  expect(phone.onMissing).not.toHaveBeenCalled();
  phone.stop();
});

test('without an accelerometer the sensor is missing, and the gyroscope is not left running', async () => {
  const phone = phoneWithout('Accelerometer');
  await settle();
  expect(phone.onMissing).toHaveBeenCalledTimes(1);
  expect(phone.intervals()).toEqual([null, null]);
});
