import { useNavigation } from '@react-navigation/native';
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToggleMenu } from '../navigation/menuContext';
import { HEADER_HEIGHT, PAGE_MARGIN } from '../theme/layout';
import { TEXT_GROWTH, TextGrowthContext } from '../theme/textScale';
import { Fade } from './Fade';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** A top page opens the menu; a detail page goes back. */
  leads?: 'menu' | 'back';
  subtitle?: ReactNode;
  /** Beside the menu or back circle. */
  start?: ReactNode;
  end?: ReactNode;
}

const CIRCLE = 48;

/** Floats over the top of a screen, and names the browser's tab. */
export function Header({ title, leads = 'menu', subtitle, start, end }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const navigation = useNavigation();
  const toggleMenu = useToggleMenu();

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <TextGrowthContext value={TEXT_GROWTH.slight}>
      <View style={[styles.header, { paddingTop: top + 4, minHeight: top + HEADER_HEIGHT }]}>
        <Fade />
        <Side>
          {leads === 'menu' ? (
            <IconButton look="floating" icon="menu" label={t('menu')} onPress={toggleMenu} />
          ) : (
            <IconButton
              look="floating"
              icon="chevron-left"
              label={t('back')}
              onPress={() => navigation.goBack()}
            />
          )}
          {start}
        </Side>
        <View style={styles.middle}>
          <Text type="title" role="heading" numberOfLines={1} centred style={styles.title}>
            {title}
          </Text>
          {subtitle}
        </View>
        <Side isEnd>{end}</Side>
      </View>
    </TextGrowthContext>
  );
}

/** The two sides share the room equally, which centres the title, until one needs more. */
function Side({ isEnd, children }: PropsWithChildren<{ isEnd?: boolean }>): ReactElement {
  const [minWidth, setMinWidth] = useState(CIRCLE);
  return (
    <View style={[styles.side, isEnd && styles.end, { minWidth }]}>
      <View
        style={styles.controls}
        onLayout={({ nativeEvent }) => setMinWidth(Math.max(CIRCLE, nativeEvent.layout.width))}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    zIndex: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
    pointerEvents: 'box-none',
  },
  side: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', pointerEvents: 'box-none' },
  controls: { flexDirection: 'row', gap: 8, pointerEvents: 'box-none' },
  end: { justifyContent: 'flex-end' },
  middle: { flexShrink: 1, maxWidth: '66%', alignItems: 'center', pointerEvents: 'box-none' },
  title: { maxWidth: '100%', pointerEvents: 'none' },
});
