import type {ImportChoices} from '@plumbline/core';
import FileX from 'lucide-react-native/icons/file-x';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {isNetworkFailure} from '../../../api/failure';
import {Button} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {EmptyState, ErrorState, Skeleton} from '../../../components/States';
import {showToast} from '../../../components/toast';
import {Checkbox} from '../../../components/Toggles';
import {useImportClients, useImportPlan, type SheetFile} from '../../../hooks/transfer';
import {useNavigate} from '../../../navigation/useNavigate';
import {describeFileFailure} from '../describeFileFailure';
import {FileCard} from './FileCard';
import {ImportQuestions} from './ImportQuestions';
import {PlannedRows} from './PlannedRows';

export function ImportPreview({
  file,
  onChangeFile,
}: {
  file: SheetFile;
  onChangeFile: () => void;
}): ReactNode {
  const {t} = useTranslation('transfer');
  const navigation = useNavigate();
  const [choices, setChoices] = useState<ImportChoices>({});
  const [consent, setConsent] = useState<'unasked' | 'missing' | 'given'>('unasked');
  const {data: plan, error, isFetching, refetch} = useImportPlan(file, choices);
  const importing = useImportClients(file);
  const title = t('settings:more.ImportClients');

  if (!plan) {
    return (
      <Screen title={title}>
        {!error ? (
          <Skeleton rows={5} />
        ) : isNetworkFailure(error) ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <EmptyState
            icon={FileX}
            tone="severe"
            title={t('file.refused')}
            message={describeFileFailure(error)}
            action={{label: t('chooseAnother'), onPress: onChangeFile}}
          />
        )}
      </Screen>
    );
  }

  const choosing = {
    plan,
    choices,
    onChoose: (change: ImportChoices) => setChoices({...choices, ...change}),
  };
  const count = plan.rows.filter(({outcome}) => outcome === 'new').length;
  const awaitsAnswer =
    (plan.dayQuestion !== null && !choices.dayOrder) || (plan.garbled && !choices.encoding);

  function start(): void {
    if (consent !== 'given') return setConsent('missing');
    importing.mutate(choices, {
      onSuccess: ({added}) => {
        showToast(t('imported', {count: added}));
        navigation.popTo('Main', {screen: 'Clients'});
      },
    });
  }

  return (
    <Screen
      title={title}
      dock={
        !awaitsAnswer && (
          <View className="flex-1 gap-2.5 px-1">
            {count > 0 && (
              <Checkbox
                label={t('consent')}
                detail={t('consentDetail')}
                value={consent === 'given'}
                error={consent === 'missing' ? t('common:problems.required') : undefined}
                onChange={given => setConsent(given ? 'given' : 'unasked')}
              />
            )}
            <Button
              label={count > 0 ? t('import', {count}) : t('nothingNew')}
              disabled={count === 0}
              busy={isFetching || importing.isPending}
              onPress={start}
            />
          </View>
        )
      }>
      <FileCard {...choosing} name={file.name} onChangeFile={onChangeFile} />
      <ImportQuestions {...choosing} />
      {!awaitsAnswer && <PlannedRows rows={plan.rows} />}
    </Screen>
  );
}
