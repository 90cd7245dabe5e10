import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutClass } from '../hooks/useLayoutClass';
import { READING_WIDTH } from '../theme/layout';
import { TEXT_GROWTH } from '../theme/textScale';
import { makeStyles } from '../theme/theme';
import { Appear } from './Appear';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface FullSheetProps extends PropsWithChildren {
  title: string;
  /** Buttons beside Close. */
  actions?: ReactNode;
  /** On a wide screen. */
  width?: number;
  onClose: () => void;
}

/** Fills a phone's screen, and is a tall dialog on a wide one. It neither slides nor scrolls, so drags are its content's. */
export function FullSheet(props: FullSheetProps): ReactElement {
  const { title, actions, width = READING_WIDTH, onClose, children } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { isWide } = useLayoutClass();
  const clear = {
    paddingTop: top,
    paddingBottom: bottom,
    paddingHorizontal: Math.max(left, right),
  };
  return (
    <Overlay dimmed label={title} style={isWide && styles.centre} onDismiss={onClose}>
      <Appear style={[styles.sheet, isWide ? [styles.dialog, { maxWidth: width }] : clear]}>
        <View style={styles.top}>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
          <Text
            type="title"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={TEXT_GROWTH.slight}
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
        </View>
        {children}
      </Appear>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  centre: { alignItems: 'center', justifyContent: 'center', padding: 32 },
  sheet: { flex: 1, width: '100%', backgroundColor: colors.card },
  dialog: { maxHeight: 860, borderRadius: 24, boxShadow: shadows.menu },
  top: { zIndex: 1, flexDirection: 'row', alignItems: 'center', gap: 4, padding: 8 },
  title: { flex: 1, lineHeight: 24 },
}));
