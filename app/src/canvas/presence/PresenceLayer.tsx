import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DirectionView } from '../../components/DirectionView';
import { usePeople } from '../../sharing/usePeople';
import { usePersonColor } from '../../sharing/usePersonColor';
import { usePeers } from '../../sharing/usePresence';
import { useEditor } from '../context';
import { useSharedSignal } from '../stage/useSharedSignal';
import { EditingMark, PeerCursor } from './marks';
import { useOwnActivity } from './useOwnActivity';

/** Goes around the surface. With nobody else here it draws nothing and listens to nothing. */
export function PresenceLayer({ children }: PropsWithChildren): ReactElement {
  const hasCompany = usePeers(peers => peers.length > 0);
  return (
    <View style={StyleSheet.absoluteFill} collapsable={false} {...useOwnActivity(hasCompany)}>
      {children}
      {hasCompany && <Company />}
    </View>
  );
}

function Company(): ReactElement {
  const { camera, host } = useEditor();
  const view = useSharedSignal(camera.view);
  const people = usePeople(host.projectId);
  const colorOf = usePersonColor(host.projectId);
  const peers = usePeers(all => all);
  return (
    <DirectionView aria-hidden direction="ltr" style={styles.layer}>
      {peers.flatMap(({ id, userId, cursor, editingId }) => {
        const person = people.find(candidate => candidate.id === userId);
        if (!person) return [];
        const look = { person, view, color: colorOf(userId) };
        return [
          editingId && <EditingMark key={`editing-${id}`} nodeId={editingId} {...look} />,
          cursor && <PeerCursor key={`cursor-${id}`} at={cursor} {...look} />,
        ];
      })}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
