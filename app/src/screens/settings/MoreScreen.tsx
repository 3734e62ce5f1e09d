import {belongsTo} from '@plumbline/core';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Presentation from 'lucide-react-native/icons/presentation';
import Settings from 'lucide-react-native/icons/settings';
import UserCog from 'lucide-react-native/icons/user-cog';
import Users from 'lucide-react-native/icons/users';
import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {Person} from '../../components/Person';
import {Row, Rows} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {useFacility, useMe} from '../../hooks/me';
import {useKnownStaff} from '../../hooks/trainers';
import {useNavigate} from '../../navigation/useNavigate';
import {DeletionNotice} from './components/DeletionNotice';

const GROUPS = [
  {
    audience: 'admin',
    links: [
      ['Trainers', UserCog],
      ['FacilityClients', Users],
    ],
  },
  {
    audience: 'staff',
    links: [
      ['ExerciseLibrary', Dumbbell],
      ['Lectures', Presentation],
      ['Classes', GraduationCap],
    ],
  },
  {
    audience: 'staff',
    links: [
      ['ImportClients', FileUp],
      ['ExportData', FileDown],
      ['Settings', Settings],
    ],
  },
] as const;

/** Tells the admin when someone has asked for their data to be deleted. */
function TrainersRow(row: ComponentProps<typeof Row>): ReactNode {
  const {t} = useTranslation('settings');
  const count = useKnownStaff().filter(({deletionRequestedAt}) => deletionRequestedAt).length;
  return (
    <Row
      {...row}
      trailing={count > 0 ? <Chip tone="moderate" label={t('leaving', {count})} /> : null}
    />
  );
}

export function MoreScreen(): ReactNode {
  const {t} = useTranslation('settings');
  const navigation = useNavigate();
  const {profile} = useMe();
  return (
    <Screen root title={t('common:tabs.more')}>
      <Card>
        <Person
          name={profile.displayName}
          detail={useFacility().name}
          trailing={<Chip tone="accent" label={t(`common:roles.${profile.role}`)} />}
        />
      </Card>
      <DeletionNotice />
      {GROUPS.filter(({audience}) => belongsTo(profile, audience)).map(({links}) => (
        <Card key={links[0][0]}>
          <Rows>
            {links.map(([route, icon]) => {
              const Link = route === 'Trainers' ? TrainersRow : Row;
              return (
                <Link
                  key={route}
                  icon={icon}
                  title={t(`more.${route}`)}
                  onPress={() => navigation.navigate(route)}
                />
              );
            })}
          </Rows>
        </Card>
      ))}
    </Screen>
  );
}
