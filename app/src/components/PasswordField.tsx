import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './Button';
import {Field, type FieldProps} from './Field';

export function PasswordField({
  isNew = false,
  ...field
}: FieldProps & {isNew?: boolean}): ReactNode {
  const {t} = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <Field
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('passwordHint') : undefined}
      trailing={
        <IconButton
          variant="bare"
          label={t(shown ? 'hideTyping' : 'showTyping')}
          icon={shown ? EyeOff : Eye}
          onPress={() => setShown(!shown)}
        />
      }
      {...field}
    />
  );
}
