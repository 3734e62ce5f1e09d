import {EXPORT_TABLES, belongsTo} from '@plumbline/core';
import Bandage from 'lucide-react-native/icons/bandage';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Ruler from 'lucide-react-native/icons/ruler';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Rows} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {Notice} from '../../components/States';
import {Text} from '../../components/Text';
import {useMe} from '../../hooks/me';
import {ExportRow} from './components/ExportRow';

const ICONS = {
  clients: Users,
  payments: Wallet,
  measurements: Ruler,
  bookings: CalendarCheck,
  injuries: Bandage,
};

export function ExportDataScreen(): ReactNode {
  const {t} = useTranslation('transfer');
  const isAdmin = belongsTo(useMe().profile, 'admin');
  return (
    <Screen title={t('settings:more.ExportData')}>
      <Card>
        <Text colour="soft">{t(isAdmin ? 'export.facilityIntro' : 'export.ownIntro')}</Text>
        <Rows>
          {EXPORT_TABLES.map(table => (
            <ExportRow
              key={table}
              subject={{table}}
              icon={ICONS[table]}
              title={t(`export.${table}.title`)}
              detail={t(`export.${table}.detail`)}
            />
          ))}
        </Rows>
        <Notice text={t('export.care')} />
      </Card>
    </Screen>
  );
}
