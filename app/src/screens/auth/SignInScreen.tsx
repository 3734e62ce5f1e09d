import {checkInput, signInSchema} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Mark} from '../../components/Mark';
import {PasswordField} from '../../components/PasswordField';
import {Screen} from '../../components/Screen';
import {Notice} from '../../components/States';
import {Text} from '../../components/Text';
import {useAuth} from '../../hooks/auth';
import {useForm} from '../../hooks/useForm';
import type {ScreenProps} from '../../navigation/routes';
import {useAppSelector} from '../../store/store';
import {EmailField} from './components/EmailField';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>): ReactNode {
  const {t} = useTranslation('auth');
  const endedBy = useAppSelector(state => state.session.endedBy);
  const form = useForm({
    initialValues: {email: '', password: ''},
    check: values => checkInput(signInSchema, values),
    onSubmit: useAuth().signIn,
  });

  return (
    <Screen>
      <View className="w-full max-w-[440px] grow justify-center gap-2.5 self-center">
        <View className="items-center gap-2 px-4 pb-5 pt-4">
          <Mark size={80} />
          <Text role="heading" variant="figure" className="pt-1">
            {t('common:appName')}
          </Text>
          <Text className="text-center">{t('tagline')}</Text>
        </View>
        <Card>
          {endedBy && !form.failure && (
            <Notice
              tone="mild"
              text={t(endedBy === 'deactivated' ? 'common:refusals.deactivated' : 'sessionEnded')}
            />
          )}
          <Notice tone="severe" text={form.failure} />
          <EmailField {...form.text('email', 'password')} />
          <PasswordField label={t('password')} {...form.text('password')} />
          <Button
            className="mt-1"
            label={t('signIn')}
            busy={form.isSubmitting}
            onPress={form.submit}
          />
          <Button
            variant="link"
            className="-my-2"
            label={t('forgot')}
            onPress={() => navigation.navigate('ForgotPassword', {email: form.values.email})}
          />
        </Card>
        <Button
          variant="card"
          label={t('createAccount')}
          onPress={() => navigation.navigate('SignUp')}
        />
      </View>
    </Screen>
  );
}
