import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {Dialog} from '../components/Dialog';
import {useTheme} from '../themes/Theme';
import type {DatePickerProps} from './device';

type Mode = DatePickerProps['mode'];

// The picker deals in instants. Local noon keeps a date from slipping where old zone offsets
// disagree, and a time is set on a day when no zone changed its clocks.
const toPicker = (mode: Mode, value: string): Date =>
  parseISO(mode === 'date' ? `${value}T12:00` : `2021-01-13T${value}`);
const fromPicker = (mode: Mode, picked: Date): string =>
  format(picked, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');

function AndroidPicker({mode, value, onClose}: DatePickerProps): ReactNode {
  const close = useEffectEvent(onClose);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: toPicker(mode, value),
      is24Hour: true,
      onValueChange: (_, picked) => close(fromPicker(mode, picked)),
      onDismiss: () => close(null),
    });
  }, [mode, value]);
  return null;
}

function IosPicker({mode, title, value, onClose}: DatePickerProps): ReactNode {
  const {t, i18n} = useTranslation();
  const {scheme} = useTheme();
  const [picked, setPicked] = useState(() => toPicker(mode, value));
  return (
    <Dialog
      title={title}
      onClose={() => onClose(null)}
      action={{label: t('done'), onPress: () => onClose(fromPicker(mode, picked))}}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        locale={i18n.language}
        themeVariant={scheme}
        value={picked}
        onValueChange={(_, date) => setPicked(date)}
        style={{alignSelf: 'center'}}
      />
    </Dialog>
  );
}

export const PhoneDatePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;
