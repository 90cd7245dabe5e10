import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Capsule, CapsuleDivider } from '../../components/Capsule';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../store/hooks';
import { runCommand } from '../actions/commands';
import { addCard } from '../actions/creating';
import { CARD_VIEWS, QUICK_KINDS } from '../cards/views';
import { useEditor, useSignalPart } from '../context';
import { CommandButton, ToolButton } from './buttons';
import { Counter } from './Counter';
import { FloatingToolbar } from './FloatingToolbar';
import { KindPicker } from './KindPicker';
import { LateDragOut } from './LateDragOut';
import { Minimap } from './Minimap';
import { PenOptions, ToolHint } from './ToolOptions';

/** With less room than this, the zoom controls stand above the tools and not beside them. */
const ONE_ROW_WIDTH = 980;

export function WideControls(): ReactElement {
  const { t } = useTranslation(['canvas', 'cards']);
  const editor = useEditor();
  const bottom = useSafeAreaInsets().bottom + 20;
  const isPicking = useSignalPart(editor.panel, panel => panel?.name === 'picker');
  const isDrawing = useSignalPart(editor.tool, tool => tool === 'pen' || tool === 'eraser');
  const isCrowded = useSignalPart(
    editor.camera.resting,
    () => editor.camera.size.w < ONE_ROW_WIDTH,
  );
  const hasMinimap = useAppSelector(state => state.preferences.minimapOpen);
  const corner = isCrowded && isPicking ? styles.hidden : { bottom: bottom + (isCrowded ? 72 : 8) };

  return (
    <>
      <FloatingToolbar />
      <View style={[styles.corner, styles.start, corner]}>
        <Capsule>
          <Counter />
        </Capsule>
      </View>
      <View style={[styles.corner, styles.end, corner]}>
        {hasMinimap && <Minimap width={224} />}
        <Capsule role="toolbar" aria-label={t('view')} style={styles.zoom}>
          <CommandButton name="zoomOut" />
          <ZoomLevel />
          <CommandButton name="zoomIn" />
          <CommandButton name="fitAll" />
          <CommandButton name="minimap" isOn={hasMinimap} color={hasMinimap ? 'blue' : undefined} />
        </Capsule>
      </View>
      <View style={[styles.middle, { bottom }]}>
        {isPicking && <KindPicker />}
        {isDrawing && !isPicking && <PenOptions />}
        <ToolHint />
        <Capsule role="toolbar" aria-label={t('tools')} style={styles.tools}>
          <ToolButton tool="select" />
          <ToolButton tool="hand" />
          <CapsuleDivider />
          {QUICK_KINDS.map(kind => (
            <LateDragOut key={kind} kind={kind}>
              <IconButton
                icon={CARD_VIEWS[kind].icon}
                label={t(`cards:kinds.${kind}`)}
                tooltipSide="above"
                onPress={() => addCard(editor, { kind })}
              />
            </LateDragOut>
          ))}
          <CommandButton
            name="addCard"
            aria-expanded={isPicking}
            look={isPicking ? 'well' : 'bare'}
          />
          <CapsuleDivider />
          <ToolButton tool="arrow" />
          <ToolButton tool="section" />
          <ToolButton tool="pen" />
        </Capsule>
      </View>
    </>
  );
}

function ZoomLevel(): ReactElement {
  const { t } = useTranslation('canvas');
  const editor = useEditor();
  const percent = useSignalPart(editor.camera.resting, ({ zoom }) => Math.round(zoom * 100));
  return (
    <Touchable
      aria-label={t('commands.actualSize')}
      style={styles.level}
      onPress={() => runCommand(editor, 'actualSize')}
    >
      <Text type="caption" color="softText">{`${percent}%`}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  middle: {
    position: 'absolute',
    start: 16,
    end: 16,
    alignItems: 'center',
    gap: 10,
    pointerEvents: 'box-none',
  },
  tools: { padding: 8 },
  corner: {
    position: 'absolute',
    minHeight: 44,
    justifyContent: 'center',
    gap: 10,
    pointerEvents: 'box-none',
  },
  hidden: { display: 'none' },
  start: { start: 16 },
  end: { end: 16 },
  zoom: { padding: 0 },
  level: {
    minWidth: 48,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
