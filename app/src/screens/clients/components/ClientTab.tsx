import type {Bundle} from '@plumbline/core';
import type {PropsWithChildren, ReactNode} from 'react';
import {Screen} from '../../../components/Screen';
import {ClientHeader} from './ClientHeader';
import {EditClientButton} from './EditClientButton';

/** The frame of each of a client's six tabs. `action` stands beside the Edit button. */
export function ClientTab({
  bundle,
  action,
  children,
}: PropsWithChildren<{bundle: Bundle; action?: ReactNode}>): ReactNode {
  return (
    <Screen
      title={bundle.client.name}
      action={
        <>
          {action}
          <EditClientButton clientId={bundle.client.id} />
        </>
      }>
      <ClientHeader chart={bundle} />
      {children}
    </Screen>
  );
}
