import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { SyncNotices } from '../../components/SyncNotices';
import { Text } from '../../components/Text';
import { HEADER_HEIGHT } from '../../theme/layout';
import { TEXT_GROWTH, TextGrowthContext } from '../../theme/textScale';
import { makeStyles } from '../../theme/theme';
import { fitAll, isAnythingIn } from '../actions/navigating';
import { useEditor, useSignal, useSignalPart } from '../context';

/** What floats over the canvas to help: the first gestures, the way back to the content, and the state of sync. */
export function Guidance(): ReactElement {
  const styles = useStyles();
  const editor = useEditor();
  const isEmpty = useSignalPart(
    editor.picture,
    ({ scene }) => scene.nodes.size === 0 && !scene.bounds(),
  );
  const isSelecting = useSignalPart(editor.tool, tool => tool === 'select');
  return (
    <>
      {isEmpty && isSelecting && <FirstGestures />}
      <View style={[styles.top, { top: useSafeAreaInsets().top + HEADER_HEIGHT - 8 }]}>
        <SyncNotices style={styles.notices} />
        {!isEmpty && <WayBack />}
      </View>
    </>
  );
}

function WayBack(): ReactElement | null {
  const { t } = useTranslation('canvas');
  const editor = useEditor();
  useSignal(editor.camera.resting);
  const isLost = useSignalPart(
    editor.picture,
    () => editor.camera.size.w > 0 && !isAnythingIn(editor, editor.camera.visible()),
  );
  return isLost ? (
    <Button
      icon="image-filter-center-focus"
      label={t('backToContent')}
      onPress={() => fitAll(editor)}
    />
  ) : null;
}

function FirstGestures(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('canvas');
  const hasMouse = Platform.OS === 'web' && !matchMedia('(pointer: coarse)').matches;
  const gestures = [
    ['gesture-double-tap', hasMouse ? t('empty.doubleClick') : t('empty.doubleTap')],
    ['arrow-top-right', t('empty.link')],
    ['select-group', t('empty.section')],
  ] as const;
  return (
    <View style={styles.middle}>
      <TextGrowthContext value={TEXT_GROWTH.slight}>
        <View style={styles.lesson}>
          <Text type="title" role="heading">
            {t('empty.title')}
          </Text>
          {gestures.map(([icon, words]) => (
            <View key={icon} style={styles.gesture}>
              <View style={styles.slot}>
                <Icon name={icon} />
              </View>
              <Text type="small" color="softText" style={styles.words}>
                {words}
              </Text>
            </View>
          ))}
        </View>
      </TextGrowthContext>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  top: {
    position: 'absolute',
    start: 16,
    end: 16,
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'box-none',
  },
  notices: { alignSelf: 'stretch' },
  middle: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  lesson: {
    maxWidth: 340,
    gap: 14,
    padding: 20,
    borderRadius: 24,
    backgroundColor: colors.page,
    boxShadow: `0 0 32px 24px ${colors.page}`,
  },
  gesture: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  slot: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.well,
  },
  words: { flex: 1 },
}));
