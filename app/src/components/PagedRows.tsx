import {useDeferredValue, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Rows} from './Row';

/** A card's rows, a page at a time. `renderRow` gives each its key. */
export function PagedRows<T>({
  items,
  renderRow,
  pageSize = 12,
  inSight = 7,
}: {
  items: readonly T[];
  renderRow: (item: T) => ReactNode;
  pageSize?: number;
  inSight?: number;
}): ReactNode {
  const {t} = useTranslation();
  const [shown, setShown] = useState(pageSize);
  // Rows that cannot be in sight when a screen opens follow a frame later.
  const drawn = useDeferredValue(shown, inSight);
  return (
    <Rows>
      {items.slice(0, Math.min(drawn, shown)).map(renderRow)}
      {items.length > shown && (
        <Button variant="link" label={t('showMore')} onPress={() => setShown(shown + pageSize)} />
      )}
    </Rows>
  );
}
