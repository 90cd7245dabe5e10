import { CARD_KIND_NAMES, type CardKindName } from '@corkloom/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Appear } from '../../components/Appear';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { chosenTextScale } from '../../theme/systemText';
import { TEXT_GROWTH } from '../../theme/textScale';
import { makeStyles } from '../../theme/theme';
import { addCard } from '../actions/creating';
import { CARD_VIEWS } from '../cards/views';
import { useEditor } from '../context';
import { LateDragOut } from './LateDragOut';

/** Every kind of card. A tap adds one in free space; a drag puts it where it is let go. */
export function KindPicker(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['cards', 'canvas']);
  const editor = useEditor();
  const first = useRef<View>(null);
  const [isDragging, setDragging] = useState(false);
  useEffect(() => first.current?.focus(), []);

  const add = (kind: CardKindName): void => {
    editor.panel.set(null);
    addCard(editor, { kind });
  };
  return (
    <View style={[styles.holder, isDragging && styles.aside]}>
      <Appear role="group" aria-label={t('canvas:commands.addCard')} style={styles.picker}>
        {CARD_KIND_NAMES.map((kind, position) => (
          <View key={kind} style={chosenTextScale() > 1 ? styles.wideCell : styles.cell}>
            <LateDragOut kind={kind} onDragging={setDragging}>
              <Touchable
                ref={position === 0 ? first : undefined}
                style={styles.tile}
                onPress={() => add(kind)}
              >
                <Icon name={CARD_VIEWS[kind].icon} size={24} />
                <Text
                  type="tiny"
                  color="softText"
                  centred
                  maxFontSizeMultiplier={TEXT_GROWTH.slight}
                  style={styles.name}
                >
                  {t(`kinds.${kind}`)}
                </Text>
              </Touchable>
            </LateDragOut>
          </View>
        ))}
      </Appear>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  holder: { width: '100%', maxWidth: 420 },
  aside: { opacity: 0.12 },
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 8,
    borderRadius: 26,
    backgroundColor: colors.card,
    boxShadow: shadows.menu,
  },
  cell: { width: '20%' },
  wideCell: { width: '25%' },
  name: { fontSize: 11 },
  tile: { minHeight: 68, alignItems: 'center', gap: 6, paddingVertical: 11, borderRadius: 18 },
}));
