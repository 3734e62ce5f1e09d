import type {PropsWithChildren, ReactNode} from 'react';
import type {Form} from '../hooks/useForm';
import {Button} from './Button';
import {Card} from './Card';
import {Screen} from './Screen';
import {Notice} from './States';
import {Text} from './Text';

interface Props extends PropsWithChildren {
  title: string;
  intro?: string;
  submitLabel: string;
  form: Pick<Form<object>, 'submit' | 'isSubmitting' | 'failure'>;
  action?: ReactNode;
  /** Further cards, below the fields' own. */
  after?: ReactNode;
}

/** One card of fields, with its button in the dock. */
export function FormScreen({
  title,
  intro,
  submitLabel,
  form,
  action,
  after,
  children,
}: Props): ReactNode {
  return (
    <Screen
      title={title}
      action={action}
      dock={
        <Button
          className="flex-1"
          label={submitLabel}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      }>
      <Card>
        {intro ? <Text colour="soft">{intro}</Text> : null}
        <Notice tone="severe" text={form.failure} />
        {children}
      </Card>
      {after}
    </Screen>
  );
}
