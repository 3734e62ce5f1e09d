import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Field, type FieldProps} from '../../../components/Field';

export function EmailField(field: Omit<FieldProps, 'label'>): ReactNode {
  const {t} = useTranslation('auth');
  return (
    <Field
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
}
