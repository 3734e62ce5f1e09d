import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';

interface Props extends PropsWithChildren {
  /** Picks the card's title, its note and its empty state from the strings. */
  name: string;
  isEmpty: boolean;
  total?: string;
}

export function ChartCard({name, isEmpty, total, children}: Props): ReactNode {
  const {t} = useTranslation('stats');
  return (
    <Card
      title={t(`cards.${name}.title`)}
      action={total && !isEmpty ? <Text variant="heading">{total}</Text> : null}>
      <Text variant="caption" className="-mt-2">
        {t(isEmpty ? `cards.${name}.empty` : `cards.${name}.note`)}
      </Text>
      {!isEmpty && children}
    </Card>
  );
}
