import {parseTypedTime} from '@plumbline/core';
import Clock from 'lucide-react-native/icons/clock';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/Button';
import {Field, type FieldProps} from '../../../components/Field';
import {useDevice} from '../../../native/device';

/** A time of day, typed or picked. Leaving the field shows how it was read. */
export function TimeField(field: FieldProps): ReactNode {
  const {t} = useTranslation('schedule');
  const {DatePicker} = useDevice();
  const [picking, setPicking] = useState(false);
  const time = parseTypedTime(field.value);
  return (
    <>
      <Field
        keyboardType="numbers-and-punctuation"
        selectTextOnFocus
        onBlur={() => time && field.onChange(time)}
        trailing={
          <IconButton
            variant="link"
            label={t('form.pickTime')}
            icon={Clock}
            onPress={() => setPicking(true)}
          />
        }
        {...field}
      />
      {picking && (
        <DatePicker
          mode="time"
          title={field.label}
          value={time ?? '09:00'}
          onClose={picked => {
            setPicking(false);
            if (picked) field.onChange(picked);
          }}
        />
      )}
    </>
  );
}
