import { cardSchema, update, type Card } from '@corkloom/core';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useMoment } from '../../i18n/useMoment';
import { useEditor, useSignalPart } from '../context';
import { CardBody } from '../parts/CardBody';
import { useCardLook } from '../parts/useCardLook';

/** Offers back what someone overwrote without having seen it. */
export function ReplacedSheet({
  cardId,
  onClose,
}: {
  cardId: string;
  onClose: () => void;
}): ReactElement | null {
  const { t } = useTranslation(['canvas', 'common']);
  const editor = useEditor();
  const toMoment = useMoment();
  const card = useSignalPart(editor.picture, ({ scene }) => scene.tables.cards[cardId]);
  const isSettled = !card?.replaced.length;

  useEffect(() => {
    if (isSettled) onClose();
  }, [isSettled, onClose]);

  if (!card) return null;
  return (
    <Sheet title={t('replaced.title')} onClose={onClose}>
      <Text type="small" color="softText">
        {t('replaced.explanation')}
      </Text>
      <Version label={t('replaced.current')} card={card} />
      {card.replaced.map(({ value, replacedAt }) => {
        const content = cardSchema.safeParse({ kind: card.kind, content: value }).data?.content;
        return (
          <View key={replacedAt} style={styles.version}>
            {content && (
              <Version
                label={t('replaced.earlier', { when: toMoment(replacedAt).calendar() })}
                card={{ ...card, content } as Card}
              />
            )}
            <View style={styles.buttons}>
              <Button
                look="well"
                label={t('common:replaced.dismiss')}
                onPress={() =>
                  editor.commit([{ ...update('cards', cardId, {}), dismiss: replacedAt }])
                }
              />
              {content && (
                <Button
                  label={t('common:replaced.restore')}
                  onPress={() => editor.typing.changeContent(cardId, content)}
                />
              )}
            </View>
          </View>
        );
      })}
    </Sheet>
  );
}

function Version({ label, card }: { label: string; card: Card }): ReactElement {
  return (
    <View style={styles.version}>
      <Text type="captionStrong" color="greyText">
        {label}
      </Text>
      <View style={[useCardLook(card), styles.card]}>
        <CardBody card={card} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  version: { gap: 8 },
  card: { overflow: 'hidden' },
  buttons: { flexDirection: 'row', justifyContent: 'flex-end', gap: 10 },
});
