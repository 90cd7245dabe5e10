import {
  CARD_KIND_NAMES,
  CARD_KINDS,
  centredOn,
  sectionUnder,
  type CardKindName,
  type Point,
} from '@corkloom/core';
import { useEffect, useRef, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Appear } from '../../components/Appear';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { makeStyles } from '../../theme/theme';
import { addCard } from '../actions/creating';
import { CARD_VIEWS } from '../cards/views';
import { useEditor } from '../context';

interface DragOutProps extends PropsWithChildren {
  kind: CardKindName;
  onDragging?: (isDragging: boolean) => void;
}

/** Lets its child be dragged onto the canvas, where a card of this kind is made. */
export function DragOut({ kind, onDragging, children }: DragOutProps): ReactElement {
  const editor = useEditor();
  const { camera, live } = editor;
  const worldAt = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): Point =>
    camera.toWorld({ x: absoluteX - camera.origin.x, y: absoluteY - camera.origin.y });

  const drag = usePanGesture({
    disableReanimated: true,
    minDistance: 24,
    onActivate: () => {
      editor.host.device.haptics.play('lift');
      onDragging?.(true);
    },
    onUpdate: event => {
      const rect = centredOn(worldAt(event), CARD_KINDS[kind].size);
      const section = sectionUnder(editor.scene, { resource: 'cards', rect });
      live.hints.set({ box: { rect, kind: 'card' }, targetIds: section && [section.id] });
    },
    onDeactivate: event => {
      live.clear();
      onDragging?.(false);
      if (event.canceled) return;
      editor.panel.set(null);
      addCard(editor, { kind, at: worldAt(event) });
    },
  });
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}

/** Every kind of card. A tap adds one in free space; a drag puts it where it is let go. */
export function KindPicker(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['cards', 'canvas']);
  const editor = useEditor();
  const first = useRef<View>(null);
  const [isDragging, setDragging] = useState(false);
  useEffect(() => first.current?.focus(), []);

  const add = (kind: CardKindName): void => {
    editor.panel.set(null);
    addCard(editor, { kind });
  };
  return (
    <View style={[styles.holder, isDragging && styles.aside]}>
      <Appear role="group" aria-label={t('canvas:commands.addCard')} style={styles.picker}>
        {CARD_KIND_NAMES.map((kind, position) => (
          <View key={kind} style={styles.cell}>
            <DragOut kind={kind} onDragging={setDragging}>
              <Touchable
                ref={position === 0 ? first : undefined}
                style={styles.tile}
                onPress={() => add(kind)}
              >
                <Icon name={CARD_VIEWS[kind].icon} size={24} />
                <Text type="tiny" color="softText" centred style={styles.name}>
                  {t(`kinds.${kind}`)}
                </Text>
              </Touchable>
            </DragOut>
          </View>
        ))}
      </Appear>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  holder: { width: '100%', maxWidth: 420 },
  aside: { opacity: 0.12 },
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 8,
    borderRadius: 26,
    backgroundColor: colors.card,
    boxShadow: shadows.menu,
  },
  cell: { width: '20%' },
  name: { fontSize: 11 },
  tile: { minHeight: 68, alignItems: 'center', gap: 6, paddingVertical: 11, borderRadius: 18 },
}));
