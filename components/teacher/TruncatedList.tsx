import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';

const INITIAL_ITEM_COUNT = 10;

interface TruncatedListProps<Item> {
  items: Item[];
  renderItems: (visibleItems: Item[]) => ReactNode;
}

/** Renders the first items of a list that grows all school year, and the rest on request. */
export function TruncatedList<Item>({
  items,
  renderItems,
}: TruncatedListProps<Item>): ReactElement {
  const { t } = useTranslation('teacher');
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, INITIAL_ITEM_COUNT);

  return (
    <>
      {renderItems(visibleItems)}
      {visibleItems.length < items.length && (
        <Button
          variant="ghost"
          size="compact"
          icon="chevron-down"
          label={t('showAll', { total: items.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
