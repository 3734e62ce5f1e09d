import {formatMoney, moneyTotals, sessionsLeft, type Bundle, type Payment} from '@plumbline/core';
import {orderBy, sumBy} from 'es-toolkit';
import Plus from 'lucide-react-native/icons/plus';
import Receipt from 'lucide-react-native/icons/receipt-text';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {PagedRows} from '../../components/PagedRows';
import {Row} from '../../components/Row';
import {EmptyState} from '../../components/States';
import {Text} from '../../components/Text';
import {useFormat} from '../../hooks/useFormat';
import {useNavigate} from '../../navigation/useNavigate';
import {ClientTab} from '../clients/components/ClientTab';
import {methodName} from './methodName';
import {balanceOf} from './useBalanceWords';

function Total({
  title,
  figures,
  detail,
}: {
  title: string;
  figures: string[];
  detail: string;
}): ReactNode {
  return (
    <Card className="min-w-[130px] grow">
      <View>
        <Text variant="caption">{title}</Text>
        {figures.map(figure => (
          <Text key={figure} variant="figure">
            {figure}
          </Text>
        ))}
        <Text variant="caption">{detail}</Text>
      </View>
    </Card>
  );
}

function PaymentRow({payment, left}: {payment: Payment; left: number | undefined}): ReactNode {
  const {t} = useTranslation('payments');
  const format = useFormat();
  const navigation = useNavigate();
  const isPackage = left !== undefined;
  return (
    <Row
      icon={isPackage ? Ticket : Receipt}
      title={formatMoney(payment)}
      detail={[format.day(payment.date), methodName(payment.method, t)].join(' · ')}
      trailing={
        isPackage ? (
          <Chip
            tone={left > 0 ? 'accent' : 'neutral'}
            label={t(left > 0 ? 'tab.packageLeft' : 'tab.packageUsed', {
              left,
              count: payment.sessions,
            })}
          />
        ) : undefined
      }
      onPress={() =>
        navigation.navigate('PaymentForm', {clientId: payment.clientId, paymentId: payment.id})
      }
    />
  );
}

export function PaymentsTab({bundle}: {bundle: Bundle}): ReactNode {
  const {t} = useTranslation('payments');
  const navigation = useNavigate();
  const payments = orderBy(bundle.payments, ['date', 'createdAt'], ['desc']);
  const packages = balanceOf(bundle)?.packages ?? [];
  const left = sessionsLeft(bundle);
  return (
    <ClientTab bundle={bundle}>
      {payments.length > 0 && (
        <View className="flex-row flex-wrap gap-2.5">
          <Total
            title={t('tab.total')}
            figures={moneyTotals(payments).map(formatMoney)}
            detail={t('tab.payments', {count: payments.length})}
          />
          <Total
            title={t(left < 0 ? 'tab.sessionsUnpaid' : 'tab.sessionsLeft')}
            figures={[String(Math.abs(left))]}
            detail={t('tab.bought', {sessions: sumBy(packages, ({sessions}) => sessions)})}
          />
        </View>
      )}
      <Button
        icon={Plus}
        label={t('new')}
        onPress={() => navigation.navigate('PaymentForm', {clientId: bundle.client.id})}
      />
      {payments.length === 0 ? (
        <EmptyState icon={Wallet} title={t('tab.emptyTitle')} message={t('tab.emptyMessage')} />
      ) : (
        <Card title={t('tab.history')}>
          <PagedRows
            items={payments}
            renderRow={payment => (
              <PaymentRow
                key={payment.id}
                payment={payment}
                left={packages.find(({id}) => id === payment.id)?.left}
              />
            )}
          />
        </Card>
      )}
    </ClientTab>
  );
}
