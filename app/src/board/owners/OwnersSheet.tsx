import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Sheet } from '../../components/Sheet';
import { usePeople } from '../../sharing/usePeople';
import { TickRow } from '../TickRow';
import { MemberAvatar } from './OwnerAvatars';
import { usePersonName } from './usePersonName';

interface OwnersSheetProps {
  projectId: string;
  title: string;
  chosenIds: string[];
  /** Listed as well as the members. */
  moreIds?: string[];
  onChange: (ids: string[]) => void;
  onClose: () => void;
}

export function OwnersSheet({
  projectId,
  title,
  chosenIds,
  moreIds = [],
  onChange,
  onClose,
}: OwnersSheetProps): ReactElement {
  const nameOf = usePersonName(projectId);
  // A former member stays listed while the sheet is open, so that a slip can be put right.
  const [firstChosenIds] = useState(chosenIds);
  const listedIds = new Set([
    ...usePeople(projectId).map(({ id }) => id),
    ...moreIds,
    ...firstChosenIds,
  ]);
  const toggled = (id: string): string[] =>
    chosenIds.includes(id) ? chosenIds.filter(other => other !== id) : [...chosenIds, id];
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {[...listedIds].map(id => (
          <TickRow
            key={id}
            label={nameOf(id)}
            isTicked={chosenIds.includes(id)}
            onPress={() => onChange(toggled(id))}
          >
            <MemberAvatar projectId={projectId} id={id} size={32} />
          </TickRow>
        ))}
      </View>
    </Sheet>
  );
}
