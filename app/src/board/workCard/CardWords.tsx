import { CAPS, type WorkCard } from '@corkloom/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Badge } from '../../components/Badge';
import { PendingChip } from '../../components/PendingChip';
import { Text } from '../../components/Text';
import { useSavedText } from '../../hooks/useSavedText';
import { TYPE } from '../../theme/typography';
import { GrowingInput } from '../GrowingInput';
import { TooLong } from '../TooLong';
import { Part } from './Part';
import { useSaveCard } from './useSaveCard';

/** The title and the description, saved as they are typed. */
export function CardWords({ card, isLate }: { card: WorkCard; isLate: boolean }): ReactElement {
  const { t } = useTranslation('board');
  const save = useSaveCard(card);
  const descriptionInput = useRef<TextInput>(null);
  const description = useSavedText(
    card.description,
    (text, base) =>
      text.length <= CAPS.textLength && save({ description: text }, { description: base }),
  );

  // Erasing a title letter by letter must bring back all of it, and not leave its first letter.
  const retitling = useRef<{ original: string; saved: string }>(undefined);
  const title = useSavedText(card.title, typed => {
    const run = (retitling.current ??= { original: card.title, saved: card.title });
    const wanted = typed.replace(/\s*\n\s*/g, ' ').trim() || run.original;
    const isSaved =
      wanted.length <= CAPS.nameLength && save({ title: wanted }, { title: run.saved });
    if (isSaved) run.saved = wanted;
    return isSaved;
  });

  return (
    <Part>
      <View style={styles.titleRow}>
        <GrowingInput
          {...title}
          label={t('card.title')}
          placeholder={card.title}
          enterKeyHint="next"
          boxStyle={styles.titleBox}
          style={[TYPE.title, styles.title]}
          onEnter={() => descriptionInput.current?.focus()}
          onBlur={() => {
            retitling.current = undefined;
            title.onBlur();
          }}
        />
        <View style={styles.badges}>
          {isLate && <Badge color="red" label={t('late')} />}
          <PendingChip id={card.id} />
        </View>
      </View>
      {!title.value.trim() && (
        <Text type="caption" color="greyText" role="alert">
          {t('card.titleStays')}
        </Text>
      )}
      <TooLong text={title.value.trim()} most={CAPS.nameLength} />
      <GrowingInput
        {...description}
        ref={descriptionInput}
        label={t('card.description')}
        placeholder={t('card.addDescription')}
        style={styles.description}
      />
      <TooLong text={description.value} most={CAPS.textLength} />
    </Part>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  titleBox: { flex: 1 },
  title: { fontWeight: '600', paddingTop: 12, paddingBottom: 6 },
  badges: { alignItems: 'flex-end', gap: 4, paddingTop: 15 },
  description: { minHeight: 44, paddingTop: 4, paddingBottom: 12 },
});
