import type {Bundle, ProgramItem} from '@plumbline/core';
import Printer from 'lucide-react-native/icons/printer';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/Button';
import {useHandout} from '../../reports/usePdf';

export function HandoutButton({bundle, items}: {bundle: Bundle; items: ProgramItem[]}): ReactNode {
  const {t} = useTranslation('program');
  const {busy, share} = useHandout(bundle);
  if (items.length === 0) return null;
  return (
    <IconButton label={t('handout')} icon={Printer} disabled={busy} onPress={() => share(items)} />
  );
}
