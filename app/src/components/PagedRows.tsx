import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Rows} from './Row';

/** A card's rows, a page at a time. `renderRow` gives each its key. */
export function PagedRows<T>({
  items,
  renderRow,
  pageSize = 12,
}: {
  items: readonly T[];
  renderRow: (item: T) => ReactNode;
  pageSize?: number;
}): ReactNode {
  const {t} = useTranslation();
  const [shown, setShown] = useState(pageSize);
  return (
    <Rows>
      {items.slice(0, shown).map(renderRow)}
      {items.length > shown && (
        <Button variant="link" label={t('showMore')} onPress={() => setShown(shown + pageSize)} />
      )}
    </Rows>
  );
}
