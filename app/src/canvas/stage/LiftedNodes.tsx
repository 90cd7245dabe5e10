import type { SceneNode } from '@corkloom/core';
import { useLayoutEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { placedAt } from '../../theme/layout';
import { makeStyles } from '../../theme/theme';
import { useEditor, useSignal, useSignalPart } from '../context';
import { useSummaryWording } from '../parts/useSummaryWording';
import { CardFrame } from './CardFrame';
import { OWN_LAYER } from '../../theme/compositing';
import { needsFill, SectionFrame } from './SectionFrame';
import { titleRoom } from '../editor/headerLayout';

/**
 * The nodes that a gesture has taken out of the resting layers. Those that are carried lie over
 * everything. A section that only changes shape stays under the cards, in the `sections` layer.
 */
export function LiftedNodes({ layer }: { layer: SceneNode['resource'] }): ReactElement | null {
  const { live } = useEditor();
  return useSignalPart(live.lifted, ids => ids.size > 0) ? <Lifted layer={layer} /> : null;
}

function Lifted({ layer }: { layer: SceneNode['resource'] }): ReactElement {
  const styles = useStyles();
  const editor = useEditor();
  const { scene } = useSignal(editor.picture);
  const lifted = useSignal(editor.live.lifted);
  const rects = useSignal(editor.live.rects);
  const detail = useSignalPart(editor.camera.mounted, mounted => mounted?.detail ?? 1);
  const summaryOf = useSummaryWording(scene);
  const selection = editor.selection.get();
  const isCarried = rects.size === 0;
  const nodes = useMemo(
    () =>
      scene.shown.filter(
        ({ id, resource }) => lifted.has(id) && layer === (isCarried ? 'cards' : resource),
      ),
    [scene, lifted, layer, isCarried],
  );

  const drawn = (
    <>
      {nodes.map(node =>
        node.resource === 'cards' ? (
          <CardFrame
            key={node.id}
            node={node}
            rect={rects.get(node.id)}
            isCarried={isCarried && selection.has(node.id)}
          />
        ) : (
          <SectionFrame
            key={node.id}
            node={node}
            hasFill={needsFill(scene, node)}
            rect={rects.get(node.id)}
            detail={detail}
            titleRoom={titleRoom(scene, node)}
            summary={summaryOf(node.id)}
          />
        ),
      )}
      {nodes
        .filter(({ id }) => selection.has(id))
        .map(({ id, rect, resource }) => (
          <View
            key={id}
            style={[
              styles.outline,
              styles[resource],
              { borderWidth: 2 / editor.camera.zoom },
              placedAt(rects.get(id) ?? rect),
            ]}
          />
        ))}
    </>
  );
  return isCarried && nodes.length > 0 ? <Carried>{drawn}</Carried> : drawn;
}

function Carried({ children }: PropsWithChildren): ReactElement {
  const { live } = useEditor();
  const offset = useSharedValue(live.offset.get());
  // On release it stays where it is until React has drawn the nodes at rest there.
  useLayoutEffect(
    () => live.offset.subscribe(() => live.lifted.get().size > 0 && offset.set(live.offset.get())),
    [live, offset],
  );
  const following = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));
  return <Animated.View style={[useStyles().carried, following]}>{children}</Animated.View>;
}

const useStyles = makeStyles(({ colors }) => ({
  carried: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none', ...OWN_LAYER },
  outline: { position: 'absolute', borderColor: colors.blue },
  cards: { borderRadius: 10 },
  sections: { borderRadius: 16 },
}));
