import Building from 'lucide-react-native/icons/building';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Ticket from 'lucide-react-native/icons/ticket';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Row, Rows} from '../../../components/Row';
import {useNavigate} from '../../../navigation/useNavigate';

const WAYS = {
  create: {icon: Building, route: 'CreateFacility'},
  join: {icon: Ticket, route: 'JoinFacility'},
  class: {icon: GraduationCap, route: 'JoinClass'},
} as const;

export function WaysIn({ways}: {ways: (keyof typeof WAYS)[]}): ReactNode {
  const {t} = useTranslation('welcome');
  const navigation = useNavigate();
  return (
    <Rows>
      {ways.map(way => (
        <Row
          key={way}
          icon={WAYS[way].icon}
          title={t(`${way}.title`)}
          detail={t(`${way}.detail`)}
          onPress={() => navigation.navigate(WAYS[way].route)}
        />
      ))}
    </Rows>
  );
}
