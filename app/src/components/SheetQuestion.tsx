import type {ComponentProps} from 'react';
import {Button, type ButtonProps} from './Button';
import type {Sheet} from './Sheet';
import {Text} from './Text';

interface Question {
  title: string;
  message: string;
  cancelLabel: string;
  action: Pick<ButtonProps, 'label' | 'onPress'>;
  onCancel: () => void;
}

/**
 * Turns an open sheet into a question before something is lost. A dialog on top will not do: when
 * both close at once, iOS dismisses only the dialog, and the sheet's remains take every touch.
 */
export function sheetQuestion({
  title,
  message,
  cancelLabel,
  action,
  onCancel,
}: Question): ComponentProps<typeof Sheet> {
  return {
    title,
    onClose: onCancel,
    children: <Text colour="soft">{message}</Text>,
    dock: (
      <>
        <Button className="flex-1" variant="quiet" label={cancelLabel} onPress={onCancel} />
        <Button className="flex-1" variant="danger" {...action} />
      </>
    ),
  };
}
