import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import type { AddAction } from './AddButton';
import { FloatingAdd } from './FloatingAdd';

interface AddOfferProps extends AddAction {
  isEmpty: boolean;
  icon: IconName;
  title: string;
  description: string;
}

/** A tab's way to add a record: its empty state, or else the plus in the corner. */
export function AddOffer({ isEmpty, label, onPress, ...empty }: AddOfferProps): ReactElement {
  if (!isEmpty) return <FloatingAdd label={label} onPress={onPress} />;
  return (
    <EmptyState {...empty}>
      <Button icon="plus" label={label} onPress={onPress} />
    </EmptyState>
  );
}
