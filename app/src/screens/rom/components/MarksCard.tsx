import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Segmented} from '../../../components/Segmented';
import {Toggle} from '../../../components/Toggles';
import type {RomValueActions} from '../useRomValues';

type Props = Pick<RomValueActions, 'marks' | 'mark'>;

const MODES = ['active', 'passive'] as const;
const WAYS_OFF_STRAIGHT = ['short', 'past'] as const;

export function MarksCard({marks, mark, children}: PropsWithChildren<Props>): ReactNode {
  const {t} = useTranslation('rom');
  return (
    <Card>
      <Segmented
        label={t('mode.label')}
        value={marks.mode}
        options={MODES.map(value => ({value, label: t(`mode.${value}`)}))}
        onChange={mode => mark({mode})}
      />
      <Toggle label={t('painful')} value={marks.painful} onChange={painful => mark({painful})} />
      {children}
    </Card>
  );
}

export function OffStraightChoice({marks, mark}: Props): ReactNode {
  const {t} = useTranslation('rom');
  return (
    <Segmented
      label={t('straight.label')}
      value={marks.offStraight}
      options={WAYS_OFF_STRAIGHT.map(value => ({value, label: t(`straight.${value}`)}))}
      onChange={offStraight => mark({offStraight})}
    />
  );
}
