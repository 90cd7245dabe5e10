import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { BoundedGroup } from './BoundedGroup';
import { FloatingAdd } from './FloatingAdd';

interface RecordListProps<Item> {
  addLabel: string;
  empty?: { icon: IconName; title: string; description: string };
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
  const add = { label: addLabel, onPress: () => setEditing({}) };
  return (
    <>
      <BoundedGroup items={items} renderRow={item => renderRow(item, () => setEditing({ item }))} />
      {empty && items.length === 0 ? (
        <EmptyState {...empty}>
          <Button icon="plus" {...add} />
        </EmptyState>
      ) : (
        <FloatingAdd {...add} />
      )}
      {editing && renderSheet(editing.item, () => setEditing(null))}
    </>
  );
}
