import type {PictureReading} from '@plumbline/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Row';
import {pictureVerdict} from '../wording';

interface Props {
  name: string;
  /** Absent when the points that it needs are not placed. */
  figure: string | undefined;
  verdict?: PictureReading['verdict'];
}

export function ReadingRow({name, figure, verdict = null}: Props): ReactNode {
  const {t} = useTranslation();
  const chip = pictureVerdict(verdict, {t});
  return (
    <Row
      title={name}
      detail={figure ?? t('posture:notAssessed')}
      trailing={chip && <Chip {...chip} />}
    />
  );
}
