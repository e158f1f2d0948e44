import type { ReactElement } from 'react';

import { ItemButton, type ItemButtonProps } from './ItemButton';
import { ItemFrame } from './ItemFrame';

/** An item's button with its speaker. */
export function ItemCard(props: ItemButtonProps): ReactElement {
  return (
    <ItemFrame item={props.item} itemIndex={props.itemIndex} layout={props.layout}>
      <ItemButton {...props} />
    </ItemFrame>
  );
}
