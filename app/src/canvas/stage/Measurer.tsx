import type { Card } from '@corkloom/core';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useEditor, useSignal, useSignalPart } from '../context';
import { CardBody } from '../parts/CardBody';
import { useCardLook } from '../parts/useCardLook';

/** Lays out an unseen copy of the card that this device has just changed, to learn the height that it needs. */
export function Measurer(): ReactElement | null {
  const { typing, picture } = useEditor();
  const request = useSignal(typing.toMeasure);
  // The copy stays between keystrokes, since building a long list anew for each is slow.
  const typedId = useSignalPart(typing.session, session => session?.draft && session.id);
  const card = useSignalPart(
    picture,
    ({ scene }) => scene.tables.cards[request?.id ?? typedId ?? ''],
  );
  // A map that stayed would ask for a picture of its own, and those are paid for.
  if (card?.kind === 'map' && !request) return null;
  return card ? <UnseenCard key={card.id} card={card} request={request} /> : null;
}

function UnseenCard({
  card,
  request,
}: {
  card: Card;
  request: { id: string } | null;
}): ReactElement {
  const { typing } = useEditor();
  const copy = useRef<View>(null);

  useLayoutEffect(() => {
    if (request) copy.current?.measure((_x, _y, _w, h) => typing.reportHeight(request, h));
  }, [typing, request]);

  return (
    <View aria-hidden style={styles.unseen}>
      <View
        ref={copy}
        collapsable={false}
        style={[useCardLook(card), styles.copy, { width: card.w }]}
      >
        <CardBody card={card} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
  copy: { position: 'absolute' },
});
