import {belongsTo} from '@plumbline/core';
import Building from 'lucide-react-native/icons/building';
import KeyRound from 'lucide-react-native/icons/key-round';
import Palette from 'lucide-react-native/icons/palette';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Labelled} from '../../components/Field';
import {Row, Rows} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Segmented} from '../../components/Segmented';
import {useMe} from '../../hooks/me';
import {usePreference} from '../../hooks/preferences';
import {systemLanguage} from '../../i18n/i18n';
import {LANGUAGES, LANGUAGE_NAMES} from '../../i18n/languages';
import type {ScreenProps} from '../../navigation/routes';
import {preferencesChanged} from '../../store/preferencesSlice';
import {useAppDispatch} from '../../store/store';
import {SignOutRow} from '../sync/components/SignOutRow';
import {DeletionNotice} from './components/DeletionNotice';

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export function SettingsScreen({navigation}: ScreenProps<'Settings'>): ReactNode {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const {profile, facility} = useMe();
  return (
    <Screen title={t('title')}>
      <DeletionNotice />
      <Card>
        <Rows>
          <Row
            icon={UserRound}
            title={t('profile.title')}
            detail={profile.displayName}
            onPress={() => navigation.navigate('Profile')}
          />
          <Row
            icon={KeyRound}
            title={t('password.title')}
            onPress={() => navigation.navigate('Password')}
          />
          {belongsTo(profile, 'admin') && (
            <Row
              icon={Building}
              title={t('facility.title')}
              detail={facility?.name}
              onPress={() => navigation.navigate('Facility')}
            />
          )}
          <Row
            icon={Palette}
            title={t('appearance.title')}
            onPress={() => navigation.navigate('Appearance')}
          />
        </Rows>
      </Card>
      <Card>
        <Labelled label={t('units.title')}>
          <Segmented
            label={t('units.title')}
            value={usePreference('units')}
            options={UNIT_SYSTEMS.map(value => ({value, label: t(`units.${value}`)}))}
            onChange={units => dispatch(preferencesChanged({units}))}
          />
        </Labelled>
        <Labelled label={t('language')}>
          <Segmented
            label={t('language')}
            value={usePreference('language') ?? systemLanguage()}
            options={LANGUAGES.map(value => ({value, label: LANGUAGE_NAMES[value]}))}
            onChange={language => dispatch(preferencesChanged({language}))}
          />
        </Labelled>
      </Card>
      <Card>
        <Rows>
          {!profile.deletionRequestedAt && (
            <Row
              destructive
              icon={Trash}
              title={t('deletion.action')}
              onPress={() => navigation.navigate('DeleteData')}
            />
          )}
          <SignOutRow />
        </Rows>
      </Card>
    </Screen>
  );
}
