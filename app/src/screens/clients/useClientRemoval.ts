import {RETENTION_DAYS, type Client} from '@plumbline/core';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/Confirm';
import {showToast} from '../../components/toast';
import {useSave} from '../../hooks/clients';
import {useSession} from '../../session/contexts';

interface ClientRemoval {
  /** Asks first. Resolves true once the client is deleted. */
  remove: (client: Client) => Promise<boolean>;
  restore: (client: Pick<Client, 'id' | 'deletionId'>) => Promise<void>;
}

export function useClientRemoval(): ClientRemoval {
  const {t} = useTranslation('clients');
  const {engine} = useSession();
  const confirm = useConfirm();
  const save = useSave();

  const restore: ClientRemoval['restore'] = async ({id, deletionId}) => {
    // An admin's phone holds a colleague's client only while they are pinned.
    const unpin = engine.pin(id);
    if (!(await engine.loadBundle(id))) await engine.sync();
    if (deletionId && (await save(id, {op: 'restore', deletionId})))
      showToast(t('deleted.restored'));
    unpin();
  };

  const remove: ClientRemoval['remove'] = async ({id, name}) => {
    const agreed = await confirm({
      title: t('delete.title', {name}),
      message: t('delete.message', {days: RETENTION_DAYS}),
      action: t('common:delete'),
      destructive: true,
    });
    if (!agreed || !(await save(id, {op: 'delete', resource: 'clients', id}))) return false;
    const deletionId = engine.peekBundle(id)?.client.deletionId ?? null;
    showToast(t('delete.done'), () => restore({id, deletionId}));
    return true;
  };

  return {remove, restore};
}
