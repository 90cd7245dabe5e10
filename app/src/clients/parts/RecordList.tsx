import { useState, type ReactElement } from 'react';
import { AddOffer, type AddOfferProps } from './AddOffer';
import { BoundedGroup } from './BoundedGroup';

interface RecordListProps<Item> {
  addLabel: string;
  empty?: AddOfferProps['empty'];
  items: readonly Item[];
  renderRow: (item: Item, edit: () => void) => ReactElement;
  /** The form for an item as it was when pressed, or for a new one. */
  renderSheet: (item: Item | undefined, close: () => void) => ReactElement;
}

/** A tab's rows or its empty state, with the way to add one and the form that edits it. */
export function RecordList<Item>({
  addLabel,
  empty,
  items,
  renderRow,
  renderSheet,
}: RecordListProps<Item>): ReactElement {
  const [editing, setEditing] = useState<{ item?: Item } | null>(null);
  return (
    <>
      <BoundedGroup items={items} renderRow={item => renderRow(item, () => setEditing({ item }))} />
      <AddOffer
        empty={items.length === 0 && empty}
        label={addLabel}
        onPress={() => setEditing({})}
      />
      {editing && renderSheet(editing.item, () => setEditing(null))}
    </>
  );
}
