import type {ReactNode} from 'react';
import {FONTS} from '../themes/fonts';
import {Field, type FieldProps} from './Field';

/** For an invite, class or reset code. */
export function CodeField(field: FieldProps): ReactNode {
  return (
    <Field
      autoCapitalize="characters"
      autoComplete="one-time-code"
      autoCorrect={false}
      style={{fontFamily: FONTS.semibold, fontSize: 24, letterSpacing: 4, textAlign: 'center'}}
      {...field}
    />
  );
}
