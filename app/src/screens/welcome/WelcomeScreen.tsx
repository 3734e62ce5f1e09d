import Building from 'lucide-react-native/icons/building';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Settings from 'lucide-react-native/icons/settings';
import Ticket from 'lucide-react-native/icons/ticket';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {Mark} from '../../components/Mark';
import {Row, Rows} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Text} from '../../components/Text';
import {useMe} from '../../hooks/me';
import type {ScreenProps} from '../../navigation/routes';

export function WelcomeScreen({navigation}: ScreenProps<'Welcome'>): ReactNode {
  const {t} = useTranslation('welcome');
  const {displayName} = useMe().profile;
  return (
    <Screen
      root
      title={t('title')}
      action={
        <IconButton
          label={t('settings:title')}
          icon={Settings}
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <Card className="items-center py-7">
        <Mark />
        <Text variant="title" colour="accent" className="text-center">
          {t('hello', {name: displayName})}
        </Text>
        <Text colour="soft" className="-mt-1.5 text-center">
          {t('question')}
        </Text>
      </Card>
      <Card>
        <Rows>
          <Row
            icon={Building}
            title={t('create.title')}
            detail={t('create.detail')}
            onPress={() => navigation.navigate('CreateFacility')}
          />
          <Row
            icon={Ticket}
            title={t('join.title')}
            detail={t('join.detail')}
            onPress={() => navigation.navigate('JoinFacility')}
          />
          <Row
            icon={GraduationCap}
            title={t('class.title')}
            detail={t('class.detail')}
            onPress={() => navigation.navigate('JoinClass')}
          />
        </Rows>
      </Card>
    </Screen>
  );
}
