import { useState, type ReactElement } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListRow';

const INITIAL_ITEM_COUNT = 20;
const ITEM_COUNT_STEP = 100;

interface ExpandableGroupProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item, index: number) => ReactElement;
}

/** A `ListGroup` that reveals a long list in steps. */
export function ExpandableGroup<Item>({ items, renderItem }: ExpandableGroupProps<Item>) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_ITEM_COUNT);
  return (
    <ListGroup>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          variant="plain"
          isCompact
          label={t('data.preview.showMore', { remainingCount: items.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount + ITEM_COUNT_STEP)}
        />
      )}
    </ListGroup>
  );
}
