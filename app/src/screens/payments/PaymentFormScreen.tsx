import {PAYMENT_METHODS, formatMoney, minorDigits, packagesOf, type Chart} from '@plumbline/core';
import {union} from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/Button';
import {DateField} from '../../components/DateField';
import {Field, Labelled} from '../../components/Field';
import {FormScreen} from '../../components/FormScreen';
import {Person} from '../../components/Person';
import {Segmented} from '../../components/Segmented';
import {WithClient} from '../../components/WithClient';
import {useFacility, useToday} from '../../hooks/me';
import type {ScreenProps} from '../../navigation/routes';
import {useRecordForm} from '../clients/useRecordForm';
import {CountField} from './components/CountField';
import {methodName} from './methodName';
import {checkPaymentForm, paymentFormValues} from './paymentForm';
import {useBalanceWords} from './useBalanceWords';

const USUAL_SESSIONS = [0, 1, 5, 10, 20, 30];

function PaymentForm({chart, paymentId}: {chart: Chart; paymentId?: string}): ReactNode {
  const {t} = useTranslation('payments');
  const today = useToday();
  const facility = useFacility();
  const balanceWords = useBalanceWords();
  const payment = chart.payments.find(({id}) => id === paymentId);
  const {currency} = payment ?? facility;
  // A renewal starts from the last package, since most clients buy the same again.
  const model =
    payment ??
    packagesOf(chart)
      .filter(bought => bought.currency === currency)
      .at(-1);

  const form = useRecordForm({
    resource: 'payments',
    clientId: chart.client.id,
    record: payment,
    initialValues: paymentFormValues(model, payment?.date ?? today),
    check: values => checkPaymentForm(values, currency, today),
  });

  function priceHint(): string | undefined {
    const checked = checkPaymentForm(form.values, currency, today);
    if (checked.problems) return undefined;
    const {amount, sessions} = checked.value;
    if (amount === 0 || sessions === 0) return t('form.notAPackage');
    return t('form.perSession', {price: formatMoney({amount: amount / sessions, currency})});
  }

  return (
    <FormScreen
      title={t(payment ? 'edit' : 'new')}
      submitLabel={t('common:save')}
      form={form}
      action={
        payment && <IconButton label={t('delete.action')} icon={Trash} onPress={form.remove} />
      }>
      <Person name={chart.client.name} detail={balanceWords(chart)} />
      <Field
        label={t('form.amount')}
        inputMode={minorDigits(currency) > 0 ? 'decimal' : 'numeric'}
        selectTextOnFocus
        maxLength={30}
        trailing={currency}
        {...form.text('amount', 'sessions')}
      />
      <CountField
        label={t('form.sessions')}
        hint={priceHint()}
        usual={USUAL_SESSIONS}
        {...form.text('sessions', 'date')}
      />
      <DateField label={t('form.date')} {...form.text('date')} />
      <Labelled label={t('form.method')}>
        <Segmented
          label={t('form.method')}
          options={union<string>(PAYMENT_METHODS, model ? [model.method] : []).map(value => ({
            value,
            label: methodName(value, t),
          }))}
          {...form.field('method')}
        />
      </Labelled>
    </FormScreen>
  );
}

export function PaymentFormScreen({route: {params}}: ScreenProps<'PaymentForm'>): ReactNode {
  return (
    <WithClient clientId={params.clientId}>
      {bundle => <PaymentForm chart={bundle} paymentId={params.paymentId} />}
    </WithClient>
  );
}
