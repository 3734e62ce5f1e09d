import {NO_MARKUP, evaluatePosture, type MediaView} from '@plumbline/core';
import {compact} from 'es-toolkit';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Person} from '../../components/Person';
import {Notice} from '../../components/States';
import {newId} from '../../lib/newId';
import type {ScreenProps} from '../../navigation/routes';
import {slotOf, type PictureSet, type ShownPicture} from '../posture/picture/pictureSet';
import {PostureCaptureView} from '../posture/PostureCaptureView';
import {useClassWords} from './useClassWords';
import {useSubmitButton} from './useSubmitButton';

/** A practice subject's photos last only as long as this screen. */
function usePassingPictures(): PictureSet {
  const [pictures, setPictures] = useState<PictureSet['pictures']>({});
  const place = (view: MediaView, picture?: ShownPicture): Promise<boolean> => {
    setPictures(others => ({...others, [slotOf(view)]: picture}));
    return Promise.resolve(true);
  };
  return {
    pictures,
    add: (file, view) => place(view, {...file, ...NO_MARKUP, id: newId(), view}),
    mark: (picture, markup) => place(picture.view, {...picture, ...markup}),
    turn: (picture, view) => place(view, {...picture, view}),
    remove: ({view}) => place(view),
  };
}

export function ClassPostureScreen({route: {params}}: ScreenProps<'ClassPosture'>): ReactNode {
  const {t} = useTranslation('classroom');
  const words = useClassWords();
  const set = usePassingPictures();
  const {button, refusal} = useSubmitButton(
    params,
    evaluatePosture(compact(Object.values(set.pictures))).measurements,
  );
  return (
    <PostureCaptureView
      title={t('assessments:types.posture')}
      set={set}
      finish={button}
      header={
        <>
          <Person name={words.subject(params.subject)} detail={t('measure.anglesOnly')} />
          <Notice tone="severe" text={refusal} />
        </>
      }
    />
  );
}
