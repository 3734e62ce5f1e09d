import type {ImportRow} from '@plumbline/core';
import {groupBy} from 'es-toolkit';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Chip} from '../../../components/Chip';
import {PagedRows} from '../../../components/PagedRows';
import {Row} from '../../../components/Row';
import {Text} from '../../../components/Text';
import {useFormat} from '../../../hooks/useFormat';

const GROUPS = [
  {name: 'problem', tone: 'severe', pageSize: 10},
  {name: 'duplicate', tone: 'mild', pageSize: 10},
  {name: 'new', tone: 'good', pageSize: 20},
] as const;

function PlannedRow({row}: {row: ImportRow}): ReactNode {
  const {t} = useTranslation('transfer');
  const format = useFormat();
  const line = <Text variant="caption">{t('line', {line: row.line})}</Text>;
  if (row.outcome === 'problem') {
    const {field, problem, value} = row;
    const keys = [`problems.${field}.${problem}`, `problems.${problem}`, 'problems.invalid'];
    return (
      <Row
        title={row.name || t('noName')}
        detail={
          <Text variant="caption" colour="severe">
            {t(keys, {field: t(`fields.${field}`), value})}
          </Text>
        }
        trailing={line}
      />
    );
  }
  const {name, birthDate, sex, phone} = row.client;
  const facts =
    row.outcome === 'new'
      ? [sex && t(`common:sex.${sex}`), phone]
      : [t(`duplicates.${row.outcome}`)];
  return (
    <Row
      title={name}
      detail={[format.day(birthDate, 'date'), ...facts].filter(Boolean).join(' · ')}
      trailing={line}
    />
  );
}

/** Every row of the file, under what will become of it. */
export function PlannedRows({rows}: {rows: ImportRow[]}): ReactNode {
  const {t} = useTranslation('transfer');
  const format = useFormat();
  const grouped: Partial<Record<string, ImportRow[]>> = useMemo(
    () =>
      groupBy(rows, ({outcome}) =>
        outcome === 'new' || outcome === 'problem' ? outcome : 'duplicate',
      ),
    [rows],
  );
  return GROUPS.map(({name, tone, pageSize}) => {
    const members = grouped[name];
    return (
      members && (
        <Card
          key={name}
          title={t(`groups.${name}`)}
          action={<Chip tone={tone} label={format.number(members.length)} />}>
          {name !== 'new' && <Text variant="caption">{t(`leftOut.${name}`)}</Text>}
          <PagedRows
            items={members}
            pageSize={pageSize}
            renderRow={row => <PlannedRow key={row.line} row={row} />}
          />
        </Card>
      )
    );
  });
}
