import {parseTypedDay, type Day} from '@plumbline/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../hooks/useFormat';
import {useDevice} from '../native/device';
import {IconButton} from './Button';
import {Field, type FieldProps} from './Field';

/** A date, typed in any usual spelling or picked. The value is a `Day`, or the text as typed while it is not one. */
export function DateField({
  value,
  onChange,
  error,
  opensAt,
  ...field
}: FieldProps & {opensAt?: Day}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {DatePicker} = useDevice();
  const [typing, setTyping] = useState<string | null>(null);
  const [picking, setPicking] = useState(false);
  const read = parseTypedDay(value);

  return (
    <>
      <Field
        value={typing ?? (read.problem ? value : format.day(read.day, 'date'))}
        onChange={text => {
          const typed = parseTypedDay(text);
          setTyping(text);
          onChange(typed.problem ? text.trim() : typed.day);
        }}
        onBlur={() => setTyping(null)}
        error={error && value && read.problem ? t(`problems.${read.problem}`) : error}
        placeholder={t('datePlaceholder')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        trailing={
          <IconButton
            variant="link"
            label={t('openCalendar')}
            icon={CalendarDays}
            onPress={() => setPicking(true)}
          />
        }
        {...field}
      />
      {picking && (
        <DatePicker
          mode="date"
          title={field.label}
          value={read.problem ? (opensAt ?? format.dayOf(Date.now())) : read.day}
          onClose={picked => {
            setPicking(false);
            setTyping(null);
            if (picked) onChange(picked);
          }}
        />
      )}
    </>
  );
}
