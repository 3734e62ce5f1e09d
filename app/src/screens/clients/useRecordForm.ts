import type {Change, Checked, NewFields, RecordOf} from '@plumbline/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/Confirm';
import {showToast} from '../../components/toast';
import {useSave} from '../../hooks/clients';
import {changedFields, useForm, type Form} from '../../hooks/useForm';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {newId} from '../../lib/newId';
import {useNavigate} from '../../navigation/useNavigate';

interface Options<R extends 'payments' | 'injuries', Values> {
  /** Also names the strings that hold the question before deleting. */
  resource: R;
  clientId: string;
  /** The record to correct; without one the form adds a new one. */
  record: RecordOf<R> | undefined;
  initialValues: Values;
  check: (values: Values) => Checked<NewFields<R>>;
}

/** A form that adds, corrects or deletes one of a client's records, and then closes. */
export function useRecordForm<R extends 'payments' | 'injuries', Values extends object>({
  resource,
  clientId,
  record,
  ...options
}: Options<R, Values>): Form<Values> & {remove: () => Promise<void>} {
  const {t} = useTranslation();
  const navigation = useNavigate();
  const confirm = useConfirm();
  const save = useSave();
  const [opened] = useState<{id: string} | undefined>(record);
  const [id] = useState(() => opened?.id ?? newId());
  const [removing, setRemoving] = useState(false);

  async function finish(change: Change, news: string): Promise<void> {
    if (!(await save(clientId, change))) return;
    showToast(news);
    navigation.goBack();
  }

  const form = useForm({
    ...options,
    onSubmit: (fields: object) => {
      const change = opened
        ? {op: 'patch', fields: changedFields(opened, fields)}
        : {op: 'create', fields};
      return finish({...change, resource, id} as Change, t('saved'));
    },
  });
  useLeaveGuard({isDirty: form.isDirty, isSubmitting: form.isSubmitting || removing});

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t(`${resource}:delete.title`),
      message: t(`${resource}:delete.message`),
      action: t('delete'),
      destructive: true,
    });
    if (!agreed) return;
    setRemoving(true);
    await finish({op: 'delete', resource, id}, t(`${resource}:delete.done`));
    setRemoving(false);
  }

  return {...form, remove};
}
