import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../../components/Confirm';
import {slotOf, type PictureSet} from '../picture/pictureSet';

/** Adds a picture, asking first if it would take the place of one that has points. */
export function useKeep({pictures, add}: PictureSet): PictureSet['add'] {
  const {t} = useTranslation('posture');
  const confirm = useConfirm();
  return async (file, view) => {
    const question = {
      title: t(`${file.kind}.replaceQuestion`),
      message: t('pointsGoToo'),
      action: t('replace'),
      destructive: true,
    };
    if (pictures[slotOf(view)]?.points.length && !(await confirm(question))) return false;
    return add(file, view);
  };
}
