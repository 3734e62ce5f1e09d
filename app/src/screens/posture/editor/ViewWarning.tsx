import {
  crossedLandmarks,
  facesOtherWay,
  uncrossedLandmarks,
  type Landmark,
  type MediaView,
} from '@plumbline/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/States';
import type {ShownPicture} from '../picture/pictureSet';

interface Props extends PropsWithChildren {
  picture: ShownPicture;
  onSwap: (points: Landmark[]) => unknown;
  onTurn: (view: MediaView) => unknown;
}

/** Says when the points contradict the view, and offers the cure. Otherwise it draws its children. */
export function ViewWarning({picture, onSwap, onTurn, children}: Props): ReactNode {
  const {t} = useTranslation('posture');
  const isCrossed = crossedLandmarks(picture).length > 0;
  if (!isCrossed && !facesOtherWay(picture)) return children;
  const fault = isCrossed ? 'crossed' : 'facing';
  return (
    <Notice tone="mild" icon={TriangleAlert} text={t(`warnings.${fault}.text`)}>
      <Button
        variant="link"
        label={t(`warnings.${fault}.cure`)}
        onPress={() =>
          isCrossed
            ? onSwap(uncrossedLandmarks(picture))
            : onTurn(picture.view === 'left' ? 'right' : 'left')
        }
      />
    </Notice>
  );
}
