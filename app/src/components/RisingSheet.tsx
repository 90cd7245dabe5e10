import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPRINGS } from '../theme/motion';
import { makeStyles } from '../theme/theme';
import { Overlay } from './Overlay';
import type { SheetProps } from './Sheet';
import { Text } from './Text';
import { InputContext } from './TextField';

const TALL_STOPS = ['85%'];
// In a browser the page itself makes room for the keyboard.
const SheetInput = (Platform.OS === 'web' ? TextInput : BottomSheetTextInput) as typeof TextInput;

export function RisingSheet({
  title,
  onClose,
  hasUnsavedInput,
  tall,
  pinned,
  corner,
  children,
}: SheetProps & { corner: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const top = (
    <View style={styles.top}>
      <Text type="title" role="heading" style={styles.title}>
        {title}
      </Text>
      {corner}
    </View>
  );
  return (
    <Overlay dimmed label={title} onDismiss={onClose}>
      <GestureHandlerRootView testID="sheet" style={styles.root}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + 24}
          snapPoints={tall ? TALL_STOPS : undefined}
          enableDynamicSizing={!tall}
          enablePanDownToClose={!hasUnsavedInput}
          keyboardBehavior={tall ? 'fillParent' : 'interactive'}
          keyboardBlurBehavior="restore"
          animationConfigs={SPRINGS.settle}
          backgroundComponent={SheetBackground}
          handleComponent={Grabber}
          onClose={onClose}
        >
          <InputContext value={SheetInput}>
            {tall && top}
            {pinned && <View style={styles.pinned}>{pinned}</View>}
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {!tall && top}
              <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, 16) + 12 }]}>
                {children}
              </View>
            </BottomSheetScrollView>
          </InputContext>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}

// The library's own background and handle announce themselves, in English, as sliders.
function SheetBackground(): ReactElement {
  return <View style={useStyles().background} />;
}

function Grabber(): ReactElement {
  return <View style={useStyles().grabber} />;
}

const useStyles = makeStyles(({ colors }) => ({
  root: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: 560, pointerEvents: 'box-none' },
  background: {
    position: 'absolute',
    inset: 0,
    borderTopStartRadius: 32,
    borderTopEndRadius: 32,
    backgroundColor: colors.card,
  },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: 8,
    borderRadius: 2,
    backgroundColor: colors.line,
  },
  top: { flexDirection: 'row', alignItems: 'center', paddingStart: 20, paddingEnd: 12 },
  title: { flex: 1 },
  pinned: { paddingHorizontal: 20, paddingVertical: 6 },
  content: { paddingHorizontal: 20, paddingTop: 8, gap: 18 },
}));
