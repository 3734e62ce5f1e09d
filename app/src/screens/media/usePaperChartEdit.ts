import {mediaUnder, type Change} from '@plumbline/core';
import {without} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../components/toast';
import {useBundle, useSave} from '../../hooks/clients';
import {useAddMedia} from '../../hooks/media';
import type {CapturedFile} from '../../native/files/parts';
import {isCaptured, viewableKey, type Viewable} from './viewable';

/** Changes to a paper chart, held back until the form around them is saved. */
export interface PaperChartEdit {
  pages: Viewable[];
  isDirty: boolean;
  /** The number of the page that the last save stopped at. */
  failedPage: number | null;
  add: (files: CapturedFile[]) => void;
  remove: (page: Viewable) => void;
  /** The client must exist by then. Resolves false if a page could not be saved. */
  save: () => Promise<boolean>;
}

export function usePaperChartEdit(clientId: string): PaperChartEdit {
  const {t} = useTranslation('media');
  const chart = useBundle(clientId).data;
  const saveChanges = useSave();
  const addMedia = useAddMedia();
  const [added, setAdded] = useState<CapturedFile[]>([]);
  const [removedKeys, setRemovedKeys] = useState<string[]>([]);
  const [failed, setFailed] = useState<CapturedFile>();

  const stored = chart ? mediaUnder(chart, null) : [];
  const pages = [...stored, ...added].filter(page => !removedKeys.includes(viewableKey(page)));
  const deletes = stored
    .filter(({id}) => removedKeys.includes(id))
    .map(({id}): Change => ({op: 'delete', resource: 'media', id}));

  async function save(): Promise<boolean> {
    let lastPage = Math.max(0, ...stored.map(({page}) => page ?? 0));
    for (const file of pages.filter(isCaptured)) {
      const place = {clientId, assessmentId: null, view: null, page: ++lastPage};
      if (!(await addMedia(file, place, create => saveChanges(clientId, create)))) {
        setFailed(file);
        return false;
      }
      setAdded(files => without(files, file));
    }
    // Last, so that a page is never gone before the one that replaces it is safe.
    return deletes.length === 0 || saveChanges(clientId, ...deletes);
  }

  return {
    pages,
    isDirty: deletes.length > 0 || pages.some(isCaptured),
    failedPage: (failed && pages.indexOf(failed) + 1) || null,
    add: files => setAdded(earlier => [...earlier, ...files]),
    remove: page => {
      const key = viewableKey(page);
      setRemovedKeys(keys => [...keys, key]);
      showToast(t('chart.removed'), () => setRemovedKeys(keys => without(keys, key)));
    },
    save,
  };
}
