import {NO_COLUMN} from '@plumbline/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Row, Rows} from '../../../components/Row';
import {Notice} from '../../../components/States';
import {ColumnChoices, type ChoosingProps} from './ColumnChoices';

/** The chosen file and how its columns were matched. The match unfolds by itself while it lacks something. */
export function FileCard({
  name,
  onChangeFile,
  ...choosing
}: ChoosingProps & {name: string; onChangeFile: () => void}): ReactNode {
  const {t} = useTranslation('transfer');
  const {columns, unusedColumns, headings, rows, garbled} = choosing.plan;
  const isLacking =
    !garbled &&
    (columns.birthDate === NO_COLUMN || Math.max(columns.name, columns.surname) === NO_COLUMN);
  const [unfolded = isLacking, setUnfolded] = useState<boolean>();
  const unused = unusedColumns.map(column => headings[column]);
  return (
    <Card>
      <Rows>
        <Row
          icon={FileSpreadsheet}
          title={name}
          detail={t('rowCount', {count: rows.length})}
          controls={
            <Button
              variant="link"
              label={t('change')}
              spokenLabel={t('chooseAnother')}
              onPress={onChangeFile}
            />
          }
        />
        <Row
          icon={Columns3}
          title={t('columns.title')}
          detail={
            unused.length > 0
              ? t('columns.unused', {headings: unused.join(', ')})
              : t('columns.allUsed')
          }
          trailing={<Icon shape={unfolded ? ChevronUp : ChevronDown} colour="soft" />}
          onPress={() => setUnfolded(!unfolded)}
        />
      </Rows>
      {isLacking && <Notice tone="mild" text={t('columns.lacking')} />}
      {unfolded && (
        <ColumnChoices
          {...choosing}
          onChoose={change => {
            setUnfolded(true);
            choosing.onChoose(change);
          }}
        />
      )}
    </Card>
  );
}
