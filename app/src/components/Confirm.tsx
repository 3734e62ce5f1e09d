import {useCallback, useState, type PropsWithChildren, type ReactNode} from 'react';
import {requiredContext} from '../lib/requiredContext';
import {Dialog} from './Dialog';

export interface Question {
  title: string;
  message?: string;
  action: string;
  cancel?: string;
  destructive?: boolean;
}

/** iOS shows one modal at a time from the root, so inside an open `Sheet` use `sheetQuestion`. */
const [ConfirmContext, useConfirm] =
  requiredContext<(question: Question) => Promise<boolean>>('confirm host');
export {useConfirm};

export function ConfirmHost({children}: PropsWithChildren): ReactNode {
  const [asked, setAsked] = useState<(Question & {resolve: (yes: boolean) => void}) | null>(null);
  const confirm = useCallback(
    (question: Question) => new Promise<boolean>(resolve => setAsked({...question, resolve})),
    [],
  );
  const answer = (yes: boolean): void => {
    setAsked(null);
    asked?.resolve(yes);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Dialog
          title={asked.title}
          message={asked.message}
          cancelLabel={asked.cancel}
          onClose={() => answer(false)}
          action={{
            label: asked.action,
            variant: asked.destructive ? 'danger' : 'primary',
            onPress: () => answer(true),
          }}
        />
      )}
    </ConfirmContext>
  );
}
