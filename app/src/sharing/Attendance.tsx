import { useNavigationState } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutClass } from '../hooks/useLayoutClass';
import { useServices } from '../services';
import { HEADER_HEIGHT, PAGE_MARGIN } from '../theme/layout';
import { Faces } from './Faces';
import { useOthersHere } from './usePresence';

const FACE_SIZE = 20;

/** Tells the others that the project, or one of its work cards, is open here. On a phone it also shows them. */
export function Attendance({ projectId }: { projectId: string }): ReactElement | null {
  const { presence } = useServices().backend.realtime;
  const { isWide } = useLayoutClass();
  const { top } = useSafeAreaInsets();
  const others = useOthersHere(projectId);
  const isShown = useNavigationState(({ routes, index }) => {
    const params = routes[index]?.params;
    return !!params && 'projectId' in params && params.projectId === projectId;
  });

  useEffect(
    () => (isShown ? presence?.attend(projectId) : undefined),
    [presence, projectId, isShown],
  );

  if (isWide || others.length === 0) return null;
  return (
    <View style={[styles.underMenu, { top: top + HEADER_HEIGHT - FACE_SIZE - 4 }]}>
      <Faces projectId={projectId} people={others} size={FACE_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  underMenu: {
    position: 'absolute',
    end: PAGE_MARGIN,
    zIndex: 3,
    width: 48,
    alignItems: 'center',
    pointerEvents: 'none',
  },
});
