import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_CLEARANCE, HEADER_HEIGHT, PAGE_MARGIN, READING_WIDTH } from '../theme/layout';
import { makeStyles } from '../theme/theme';
import { Header, type HeaderProps } from './Header';
import { SyncNotices } from './SyncNotices';

interface PageProps extends HeaderProps, PropsWithChildren {
  maxWidth?: number;
  /** Floats in the bottom corner. */
  floating?: ReactNode;
}

/** A screen that scrolls under its header. */
export function Page({
  maxWidth = READING_WIDTH,
  floating,
  children,
  ...header
}: PageProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: insets.top + HEADER_HEIGHT,
    paddingBottom: insets.bottom + (floating ? FLOATING_CLEARANCE : 24),
  };
  return (
    <View style={styles.page}>
      <Header {...header} />
      <KeyboardAwareScrollView
        bottomOffset={24}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scroll}
      >
        <View style={[styles.content, padding, { maxWidth }]}>
          <SyncNotices />
          {children}
        </View>
      </KeyboardAwareScrollView>
      {floating && (
        <View style={[styles.floating, { bottom: Math.max(insets.bottom, 16) + 6 }]}>
          {floating}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  scroll: { flexGrow: 1, alignItems: 'center' },
  content: { flexGrow: 1, width: '100%', gap: 16, paddingHorizontal: PAGE_MARGIN },
  floating: { position: 'absolute', end: 22 },
}));
