import type {Precautions} from '@plumbline/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Row, Rows} from '../../../components/Row';
import {useNavigate} from '../../../navigation/useNavigate';
import {heldWords} from '../heldWords';

export function HeldRegionsCard({
  clientId,
  held,
}: Pick<Precautions, 'held'> & {clientId: string}): ReactNode {
  const {t} = useTranslation('program');
  const navigation = useNavigate();
  if (held.size === 0) return null;
  const words = heldWords(held, t);
  return (
    <Card>
      <Rows>
        <Row
          destructive
          icon={CircleAlert}
          title={t('held.title', words)}
          detail={t('held.cure', words)}
          onPress={() => navigation.navigate('ClientDetail', {clientId, screen: 'Findings'})}
        />
      </Rows>
    </Card>
  );
}
