import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from './Button';
import {Field, type FieldProps} from './Field';
import {Icon} from './Icon';

export function SearchField(field: FieldProps): ReactNode {
  const {t} = useTranslation();
  return (
    <Field
      hideLabel
      placeholder={field.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={100}
      leading={
        <View className="pl-3">
          <Icon shape={Search} colour="soft" size={18} />
        </View>
      }
      trailing={
        field.value ? (
          <IconButton
            variant="bare"
            label={t('clear')}
            icon={X}
            onPress={() => field.onChange('')}
          />
        ) : null
      }
      {...field}
    />
  );
}
