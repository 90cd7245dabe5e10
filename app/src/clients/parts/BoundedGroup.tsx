import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Group } from '../../components/Group';
import { Row } from '../../components/Row';

interface BoundedGroupProps<Item> {
  label?: string;
  items: readonly Item[];
  /** How many rows show at first. */
  first?: number;
  renderRow: (item: Item) => ReactElement;
}

const STEP = 50;
/** The first frame has only these, and the rest follow it. */
const SCREENFUL = 16;

/** A group that draws a long list a part at a time. */
export function BoundedGroup<Item>({
  label,
  items,
  first = STEP,
  renderRow,
}: BoundedGroupProps<Item>): ReactElement | null {
  const { t } = useTranslation('clients');
  const [shown, setShown] = useState(first);
  const most = useDeferredValue(Infinity, items.length > SCREENFUL ? SCREENFUL : undefined);
  if (items.length === 0) return null;
  return (
    <Group label={label}>
      {items.slice(0, Math.min(shown, most)).map(renderRow)}
      {items.length > shown && (
        <Row
          icon="chevron-down"
          label={t('showMore', { left: items.length - shown })}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </Group>
  );
}
