import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Capsule } from '../../components/Capsule';
import { IconButton } from '../../components/IconButton';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { useAppSelector } from '../../store/hooks';
import { useEditor, useSignal, useSignalPart } from '../context';
import { CommandButton, HistoryButton, ToolButton } from './buttons';
import { KindPicker } from './KindPicker';
import { Minimap } from './Minimap';
import { SelectionToolbar } from './SelectionToolbar';
import { PenOptions, ToolHint } from './ToolOptions';

/** On a phone every control is at the bottom, in a thumb's reach. */
export function NarrowControls(): ReactElement {
  const { t } = useTranslation(['canvas', 'common']);
  const editor = useEditor();
  const keyboard = useKeyboardHeight();
  const resting = Math.max(useSafeAreaInsets().bottom, 12) + 4;
  const isCramped = useWindowDimensions().width < 360;
  const tool = useSignal(editor.tool);
  const isTyping = useSignalPart(editor.typing.session, session => session !== null);
  const isPicking = useSignalPart(editor.panel, panel => panel?.name === 'picker');
  const hasSelection = useSignalPart(editor.selection, ids => ids.size > 0);
  const hasMinimap = useAppSelector(state => state.preferences.minimapOpen);

  if (isTyping) {
    return (
      <View style={[styles.dock, { bottom: Math.max(resting, keyboard + 8) }]}>
        <View style={styles.row}>
          <SelectionToolbar />
          <IconButton
            look="ink"
            size={48}
            icon="check"
            label={t('common:done')}
            tooltipSide="above"
            onPress={() => editor.typing.stop()}
          />
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.dock, isCramped && styles.crampedDock, { bottom: resting }]}>
      {isPicking ? (
        <KindPicker />
      ) : (
        <>
          {hasMinimap && (
            <View style={styles.minimap}>
              <Minimap width={140} />
            </View>
          )}
          <ToolHint />
          {(tool === 'pen' || tool === 'eraser') && <PenOptions />}
          {hasSelection && tool !== 'arrow' && <SelectionToolbar />}
        </>
      )}
      <View style={styles.row}>
        <Capsule
          role="toolbar"
          aria-label={t('tools')}
          style={isCramped ? styles.crampedTools : styles.tools}
        >
          <ToolButton tool="select" />
          <ToolButton tool="arrow" />
          <ToolButton tool="section" />
          <ToolButton tool="pen" />
          <CommandButton name="outline" />
          <HistoryButton name="undo" />
        </Capsule>
        <CommandButton
          name="addCard"
          look="floating"
          size={isCramped ? 44 : 56}
          color="text"
          icon={isPicking ? 'close' : 'plus'}
          aria-expanded={isPicking}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    start: 10,
    end: 10,
    alignItems: 'center',
    gap: 10,
    pointerEvents: 'box-none',
  },
  row: {
    width: '100%',
    maxWidth: 358,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  tools: { padding: 7 },
  crampedTools: { padding: 0 },
  crampedDock: { start: 4, end: 4 },
  minimap: { alignSelf: 'flex-end', marginEnd: 6 },
});
