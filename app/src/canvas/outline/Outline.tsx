import { outlineOf, type OutlineEntry } from '@corkloom/core';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Capsule } from '../../components/Capsule';
import { EmptyState } from '../../components/EmptyState';
import { Fade } from '../../components/Fade';
import { IconButton } from '../../components/IconButton';
import { SyncNotices } from '../../components/SyncNotices';
import { Text } from '../../components/Text';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { FLOATING_CLEARANCE } from '../../theme/layout';
import { makeStyles } from '../../theme/theme';
import { HistoryButton } from '../chrome/buttons';
import { useEditor, useSignal, useSignalPart } from '../context';
import { useSummaryWording } from '../parts/useSummaryWording';
import { addNoteIn } from './addNote';
import { OutlineCard } from './OutlineCard';
import { OutlineLinks } from './OutlineLinks';
import { OutlineSection } from './OutlineSection';

const INDENT = 12;
const DEEPEST_INDENT = 4;

/** The canvas as an editable list: the quick way on a phone, and a screen reader's way in. */
export function Outline(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['canvas', 'common']);
  const editor = useEditor();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayoutClass();
  const { scene } = useSignal(editor.picture);
  const session = useSignalPart(editor.typing.session, current =>
    current?.place === 'outline' ? current : null,
  );
  const selection = useSignal(editor.selection);
  const summaryOf = useSummaryWording(scene);
  const entries = useMemo(() => outlineOf(scene), [scene]);
  const list = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const rows = useRef(new Map<string, View | null>());

  const close = useCallback((): boolean => {
    editor.typing.stop();
    editor.isOutlineOpen.set(false);
    return true;
  }, [editor]);

  useEffect(
    () =>
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', close).remove
        : undefined,
    [close],
  );

  const scrollTo = (id: string): void => {
    if (content.current)
      rows.current
        .get(id)
        ?.measureLayout(content.current, (_x, y) =>
          list.current?.scrollTo({ y: Math.max(0, y - 80), animated: !editor.host.reducedMotion }),
        );
  };
  const renderEntry = ({ node, depth, leadsTo }: OutlineEntry): ReactElement => {
    const level = Math.min(
      DEEPEST_INDENT,
      node.resource === 'cards' ? Math.max(0, depth - 1) : depth,
    );
    const ownSession = session?.id === node.id ? session : null;
    return (
      <View
        key={node.id}
        ref={row => void rows.current.set(node.id, row)}
        role="listitem"
        style={{ marginStart: level * INDENT }}
      >
        {node.resource === 'cards' ? (
          <OutlineCard node={node} session={ownSession} isSelected={selection.has(node.id)} />
        ) : (
          <OutlineSection
            node={node}
            depth={depth}
            summary={summaryOf(node.id)}
            isEditing={ownSession !== null}
          />
        )}
        {leadsTo.length > 0 && <OutlineLinks links={leadsTo} onFollow={scrollTo} />}
      </View>
    );
  };

  return (
    <View
      role="region"
      aria-label={t('commands.outline')}
      style={[styles.outline, isWide ? styles.beside : styles.alone, { paddingTop: insets.top }]}
    >
      <View style={styles.top}>
        <Text type="title" role="heading" style={styles.title}>
          {t('commands.outline')}
        </Text>
        <IconButton look="floating" icon="close" label={t('outline.close')} onPress={close} />
      </View>
      <KeyboardAwareScrollView
        ref={list}
        testID="outline-scroller"
        bottomOffset={96}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scroll}
      >
        {!isWide && <SyncNotices />}
        <View ref={content} role="list" collapsable={false} style={styles.list}>
          {entries.map(renderEntry)}
        </View>
        {entries.length === 0 && (
          <EmptyState
            icon="format-list-bulleted"
            title={t('outline.emptyTitle')}
            description={t('outline.emptyDescription')}
          />
        )}
      </KeyboardAwareScrollView>
      <View style={[styles.bottom, { paddingBottom: Math.max(insets.bottom, 12) + 10 }]}>
        <Fade from="bottom" />
        {!isWide && (
          <Capsule>
            <IconButton
              icon="vector-polyline"
              label={t('outline.showCanvas')}
              tooltipSide="above"
              onPress={close}
            />
            <HistoryButton name="undo" />
          </Capsule>
        )}
        <View style={styles.title} />
        {session ? (
          <Button icon="check" label={t('common:done')} onPress={() => editor.typing.stop()} />
        ) : (
          <Button
            icon="plus"
            label={t('commands.addNote')}
            onPress={() => addNoteIn(editor, null)}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  outline: { backgroundColor: colors.page },
  alone: { flex: 1 },
  beside: { width: '38%', maxWidth: 400, borderStartWidth: 1, borderColor: colors.cardEdge },
  top: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 16,
    paddingBottom: 8,
    paddingStart: 20,
  },
  title: { flex: 1, pointerEvents: 'none' },
  scroll: { flexGrow: 1, paddingBottom: FLOATING_CLEARANCE },
  list: { gap: 8, paddingTop: 4, paddingStart: 16, paddingEnd: 4 },
  bottom: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    padding: 16,
    paddingTop: 28,
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
}));
