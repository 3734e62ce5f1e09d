import Settings from 'lucide-react-native/icons/settings';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Mark} from '../../components/Mark';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useMe} from '../../hooks/me';
import type {ScreenProps} from '../../navigation/routes';
import {DeletionNotice} from '../settings/components/DeletionNotice';
import {SyncChip} from '../sync/components/SyncChip';
import {WaysIn} from '../welcome/components/WaysIn';
import {Welcome} from '../welcome/components/Welcome';
import {ClassList} from './components/ClassList';

/** The first screen of everyone without a facility: a welcome, until they have joined a class. */
export function StudentHomeScreen({navigation}: ScreenProps<'StudentHome'>): ReactNode {
  const {t} = useTranslation('classroom');
  const {displayName, hasJoinedClass} = useMe().profile;
  const settings = (
    <IconButton
      label={t('settings:title')}
      icon={Settings}
      onPress={() => navigation.navigate('Settings')}
    />
  );
  if (!hasJoinedClass) {
    return (
      <Screen root title={t('welcome:title')} action={settings}>
        <DeletionNotice />
        <Welcome name={displayName} />
      </Screen>
    );
  }
  return (
    <Screen
      root
      title={t('common:tabs.home')}
      action={
        <>
          <SyncChip />
          {settings}
        </>
      }>
      <Card className="flex-row items-center">
        <View className="flex-1 gap-0.5">
          <Text variant="heading" colour="accent">
            {t('welcome:hello', {name: displayName})}
          </Text>
          <Text variant="caption">{t('home.intro')}</Text>
        </View>
        <Mark size={56} />
      </Card>
      <DeletionNotice />
      <ClassList />
      <Card title={t('home.work')}>
        <WaysIn ways={['join', 'create']} />
      </Card>
    </Screen>
  );
}
