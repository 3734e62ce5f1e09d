import type {ClientStatus} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';

export function StatusChip({status}: {status: ClientStatus}): ReactNode {
  const {t} = useTranslation('clients');
  return <Chip label={t(`status.${status}`)} tone={status === 'active' ? 'good' : 'neutral'} />;
}
