import {sortBy} from 'es-toolkit';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {PagedRows} from '../../../components/PagedRows';
import {Row} from '../../../components/Row';
import {useCharts} from '../../../hooks/clients';
import {useNavigate} from '../../../navigation/useNavigate';
import {useStatusOf} from '../../clients/useStatusOf';
import {balanceOf, useBalanceWords} from '../useBalanceWords';

/** Active clients whose package is nearly or wholly used up, the most pressing first. */
export function RenewalsCard(): ReactNode {
  const {t} = useTranslation('payments');
  const navigation = useNavigate();
  const balanceWords = useBalanceWords();
  const charts = useCharts();
  const statusOf = useStatusOf();
  const due = useMemo(
    () =>
      sortBy(
        charts.filter(chart => balanceOf(chart)?.renewalIsDue && statusOf(chart) === 'active'),
        [chart => balanceOf(chart)?.left, ({client}) => client.name],
      ),
    [charts, statusOf],
  );
  if (due.length === 0) return null;
  return (
    <Card
      title={t('renewals.title')}
      action={<Chip tone="mild" label={t('renewals.count', {count: due.length})} />}>
      <PagedRows
        items={due}
        pageSize={4}
        renderRow={chart => {
          const {id: clientId, name} = chart.client;
          return (
            <Row
              key={clientId}
              leading={<Avatar name={name} />}
              title={name}
              detail={balanceWords(chart)}
              onPress={() => navigation.navigate('ClientDetail', {clientId, screen: 'Payments'})}
              controls={
                <Button
                  variant="link"
                  label={t('renewals.renew')}
                  spokenLabel={`${t('renewals.renew')}: ${name}`}
                  onPress={() => navigation.navigate('PaymentForm', {clientId})}
                />
              }
            />
          );
        }}
      />
    </Card>
  );
}
