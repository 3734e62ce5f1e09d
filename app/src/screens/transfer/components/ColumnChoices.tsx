import {IMPORT_FIELDS, NO_COLUMN, type ImportChoices, type ImportPlan} from '@plumbline/core';
import {chunk} from 'es-toolkit';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Select} from '../../../components/Select';

export interface ChoosingProps {
  plan: ImportPlan;
  choices: ImportChoices;
  onChoose: (change: ImportChoices) => void;
}

/** Which of the file's columns each detail is read from. */
export function ColumnChoices({plan, choices, onChoose}: ChoosingProps): ReactNode {
  const {t} = useTranslation('transfer');
  const options = [
    {value: String(NO_COLUMN), label: t('columns.none')},
    ...plan.headings.map((heading, column) => ({
      value: String(column),
      label: heading || t('columns.unnamed', {number: column + 1}),
    })),
  ];
  return chunk(IMPORT_FIELDS, 2).map(pair => (
    <View key={pair.join()} className="flex-row gap-2.5">
      {pair.map(field => (
        <Select
          key={field}
          className="flex-1"
          label={t(`fields.${field}`)}
          options={options}
          value={String(choices[field] ?? plan.columns[field])}
          onChange={column => onChoose({[field]: Number(column)})}
        />
      ))}
    </View>
  ));
}
