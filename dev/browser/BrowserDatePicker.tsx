import {Dialog} from '@plumbline/app/src/components/Dialog';
import type {DatePickerProps} from '@plumbline/app/src/native/device';
import {FONTS} from '@plumbline/app/src/themes/fonts';
import {useTheme} from '@plumbline/app/src/themes/Theme';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

export function BrowserDatePicker({mode, title, value, onClose}: DatePickerProps): ReactNode {
  const {t} = useTranslation();
  const {colours, scheme} = useTheme();
  const [picked, setPicked] = useState(value);
  return (
    <Dialog
      title={title}
      onClose={() => onClose(null)}
      action={{label: t('done'), onPress: () => onClose(picked || null)}}>
      <input
        type={mode}
        aria-label={title}
        value={picked}
        onChange={event => setPicked(event.target.value)}
        style={{
          padding: 14,
          borderRadius: 14,
          font: `20px ${FONTS.medium}`,
          background: colours.well,
          color: colours.ink,
          colorScheme: scheme,
        }}
      />
    </Dialog>
  );
}
