import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Capsule, CapsuleDivider } from '../components/Capsule';
import { IconButton } from '../components/IconButton';
import { Overlay } from '../components/Overlay';
import { Text } from '../components/Text';
import { PAGE_MARGIN, READING_WIDTH } from '../theme/layout';
import { DARK_THEME, makeStyles, ThemeContext } from '../theme/theme';
import { OpenFileButton } from './OpenFileButton';
import { StoredPicture } from './StoredPicture';
import { Zoomable, type ZoomControl } from './Zoomable';

const ZOOM_STEP = 1.6;

interface PictureViewerProps {
  path: string;
  name: string;
  caption: string;
  aspectRatio: number;
  onClose: () => void;
}

/** A stored picture over the whole screen, dark in either theme. Open for as long as it is mounted. */
export function PictureViewer(props: PictureViewerProps): ReactElement {
  return (
    <Overlay label={props.caption || props.name} onDismiss={props.onClose}>
      <StatusBar barStyle="light-content" />
      <ThemeContext value={DARK_THEME}>
        <ViewerContents {...props} />
      </ThemeContext>
    </Overlay>
  );
}

function ViewerContents({
  path,
  name,
  caption,
  aspectRatio,
  onClose,
}: PictureViewerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['files', 'common']);
  const insets = useSafeAreaInsets();
  const zoom = useRef<ZoomControl>(null);

  return (
    <GestureHandlerRootView style={styles.screen}>
      {/* First, so that focus starts on Close. */}
      <View style={[styles.chrome, insets]}>
        <View style={styles.controls}>
          <IconButton look="floating" icon="close" label={t('common:close')} onPress={onClose} />
          <Capsule>
            <IconButton
              icon="minus"
              label={t('viewer.zoomOut')}
              onPress={() => zoom.current?.zoomBy(1 / ZOOM_STEP)}
            />
            <IconButton
              icon="plus"
              label={t('viewer.zoomIn')}
              onPress={() => zoom.current?.zoomBy(ZOOM_STEP)}
            />
            <CapsuleDivider />
            <OpenFileButton path={path} name={name} mimeType="image/jpeg" />
          </Capsule>
        </View>
        {caption !== '' && (
          <Text type="small" centred numberOfLines={4} style={styles.caption}>
            {caption}
          </Text>
        )}
      </View>
      {/* Keeps a press from bubbling to whatever has rendered the viewer. */}
      <Pressable accessible={false} tabIndex={-1} style={styles.picture}>
        <Zoomable ref={zoom} aspectRatio={aspectRatio}>
          <StoredPicture path={path} size="full" fit="contain" label={caption || name} />
        </Zoomable>
      </Pressable>
    </GestureHandlerRootView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.drawer },
  picture: { flex: 1, cursor: 'auto' },
  chrome: {
    position: 'absolute',
    zIndex: 1,
    justifyContent: 'space-between',
    padding: PAGE_MARGIN,
    pointerEvents: 'box-none',
  },
  controls: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  caption: {
    alignSelf: 'center',
    maxWidth: READING_WIDTH,
    paddingVertical: 8,
    paddingHorizontal: 16,
    borderRadius: 18,
    backgroundColor: colors.card,
  },
}));
