import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fade } from '../../components/Fade';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { HEADER_HEIGHT, PAGE_MARGIN } from '../../theme/layout';
import { TEXT_GROWTH } from '../../theme/textScale';
import { makeStyles } from '../../theme/theme';
import { CardMenu } from './CardMenu';
import { MissingCard } from './MissingCard';
import { usePanelFocus } from '../../hooks/usePanelFocus';
import { useWorkCard } from './useWorkCard';
import { WorkCardBody } from './WorkCardBody';

interface WorkCardPanelProps {
  projectId: string;
  cardId: string;
  onClose: () => void;
}

/** A work card beside its board, on a wide screen. */
export function WorkCardPanel({ projectId, cardId, onClose }: WorkCardPanelProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('board');
  const { top } = useSafeAreaInsets();
  const { card, columnTitle } = useWorkCard(projectId, cardId);
  return (
    <View
      role="complementary"
      aria-label={t('card.name')}
      style={styles.panel}
      {...usePanelFocus(onClose)}
    >
      <View style={[styles.header, { paddingTop: top + 4, minHeight: top + HEADER_HEIGHT }]}>
        <Fade />
        <IconButton look="floating" icon="close" label={t('card.close')} onPress={onClose} />
        <Text
          type="title"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={TEXT_GROWTH.slight}
          centred
          style={styles.title}
        >
          {columnTitle}
        </Text>
        {card && <CardMenu card={card} onDeleted={onClose} />}
      </View>
      {card ? <WorkCardBody card={card} /> : <MissingCard onLeave={onClose} />}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: { width: 440, maxWidth: '52%', borderStartWidth: 1, borderColor: colors.cardEdge },
  header: {
    position: 'absolute',
    top: 0,
    width: '100%',
    zIndex: 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: PAGE_MARGIN,
  },
  title: { flex: 1 },
}));
