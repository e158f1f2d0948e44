import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

interface TruncatedListProps<Item> {
  items: Item[];
  initialCount?: number;
  renderItems: (visibleItems: Item[]) => ReactNode;
}

/** Renders the first items of a list that grows all school year, and the rest on request. */
export function TruncatedList<Item>({
  items,
  initialCount = 10,
  renderItems,
}: TruncatedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, initialCount);

  return (
    <>
      {renderItems(visibleItems)}
      {visibleItems.length < items.length && (
        <Button
          variant="ghost"
          size="compact"
          icon="chevron-down"
          label={t('actions.showAll', { total: items.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
