import {IMPORT_LIMITS} from '@plumbline/core';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row, Rows} from '../../components/Row';
import {Screen} from '../../components/Screen';
import {showProblem} from '../../components/toast';
import {usePickSheet, type SheetFile} from '../../hooks/transfer';
import {ImportPreview} from './components/ImportPreview';
import {describeFileFailure} from './describeFileFailure';

const STEPS = [
  ['file', FileSpreadsheet],
  ['columns', Columns3],
  ['preview', ListChecks],
] as const;

export function ImportClientsScreen(): ReactNode {
  const {t} = useTranslation('transfer');
  const [file, setFile] = useState<SheetFile>();
  const picking = usePickSheet();
  const pick = (): void =>
    picking.mutate(undefined, {
      onSuccess: picked => setFile(picked ?? file),
      onError: error => showProblem(describeFileFailure(error)),
    });

  if (file) return <ImportPreview key={file.id} file={file} onChangeFile={pick} />;
  return (
    <Screen
      title={t('settings:more.ImportClients')}
      dock={<Button className="flex-1" icon={FileUp} label={t('choose')} onPress={pick} />}>
      <Card title={t('steps.title')}>
        <Rows>
          {STEPS.map(([step, icon]) => (
            <Row
              key={step}
              icon={icon}
              title={t(`steps.${step}.title`)}
              detail={t(`steps.${step}.detail`, IMPORT_LIMITS)}
            />
          ))}
        </Rows>
      </Card>
    </Screen>
  );
}
