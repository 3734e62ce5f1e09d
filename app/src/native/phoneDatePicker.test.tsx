import {fireEvent, render, screen} from '@testing-library/react-native';
import {NativeModules, Platform} from 'react-native';
import {Provider} from 'react-redux';
import '../i18n/i18n';
import {createAppStore} from '../store/store';
import {Themed} from '../themes/Theme';
import {PhoneDatePicker} from './phoneDatePicker';

/** Opens the picker and has the platform answer with a local date and time, or with a dismissal. */
function pick(mode, value, answer?: Date) {
  const timestamp = answer?.getTime();
  NativeModules.RNCDatePicker.open.mockResolvedValue(
    answer ? {action: `${mode}SetAction`, timestamp, utcOffset: 0} : {action: 'dismissedAction'},
  );
  return new Promise(onClose => {
    render(
      <Provider store={createAppStore()}>
        <Themed>
          <PhoneDatePicker {...{mode, value, onClose}} title="When" />
        </Themed>
      </Provider>,
    );
    if (Platform.OS === 'android') return;
    if (answer)
      fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
        nativeEvent: {timestamp, utcOffset: 0},
      });
    fireEvent.press(screen.getByRole('button', {name: answer ? 'Done' : 'Cancel'}));
  });
}

test('an old birth date comes back as the local day that was picked', async () => {
  expect(await pick('date', '1990-01-01', new Date(1958, 2, 9, 23, 45))).toBe('1958-03-09');
});

test('a time comes back on the 24-hour clock', async () => {
  expect(await pick('time', '09:00', new Date(2021, 0, 13, 17, 5))).toBe('17:05');
});

test('a dismissal gives nothing', async () => {
  expect(await pick('date', '1990-01-01')).toBeNull();
});
