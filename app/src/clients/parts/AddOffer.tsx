import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import type { AddAction } from './AddButton';
import { FloatingAdd } from './FloatingAdd';

export interface AddOfferProps extends AddAction {
  /** Given while the tab has no records. */
  empty?: false | { icon: IconName; title: string; description: string };
}

/** A tab's way to add a record: its empty state, or else the plus in the corner. */
export function AddOffer({ empty, ...add }: AddOfferProps): ReactElement {
  if (!empty) return <FloatingAdd {...add} />;
  return (
    <EmptyState {...empty}>
      <Button icon="plus" {...add} />
    </EmptyState>
  );
}
