import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Toggle} from '../../../components/Toggles';
import {romCapture} from '../../../store/romCaptureSlice';
import {useAppDispatch, useAppSelector} from '../../../store/store';

export function HandsFreeToggle(): ReactNode {
  const {t} = useTranslation('rom');
  const dispatch = useAppDispatch();
  return (
    <Toggle
      label={t('handsFree.label')}
      detail={t('handsFree.detail')}
      value={useAppSelector(state => state.romCapture.handsFree)}
      onChange={on => dispatch(romCapture.handsFreeSet(on))}
    />
  );
}
