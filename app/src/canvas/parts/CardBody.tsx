import type { Card, CardKindName } from '@corkloom/core';
import { memo, type ComponentType, type ReactElement } from 'react';
import type { CardViewProps } from '../cards/cardView';
import { CARD_VIEWS } from '../cards/views';
import { useEditor } from '../context';
import type { TypingSession } from '../editor/Typing';

interface CardBodyProps {
  card: Card;
  /** Given while this card is being edited here. */
  session?: TypingSession | null;
  place?: TypingSession['place'];
}

/** A card's contents, by its kind. Moving or resizing the card does not draw them again. */
export const CardBody = memo(
  function CardContents({ card, session, place }: CardBodyProps): ReactElement {
    const { typing } = useEditor();
    const { id, projectId, kind, color } = card;
    const View = CARD_VIEWS[kind].View as ComponentType<CardViewProps<CardKindName>>;
    return (
      <View
        id={id}
        projectId={projectId}
        color={color}
        content={(session?.draft ?? card.content) as Card['content']}
        isEditing={!!session}
        field={session?.field}
        onChange={(content, change) => typing.changeContent(id, content, change)}
        onEdit={field => typing.start(id, { field, place })}
        onDone={() => typing.stop()}
      />
    );
  },
  (a, b) =>
    a.card.id === b.card.id &&
    a.card.content === b.card.content &&
    a.card.color === b.card.color &&
    a.session === b.session,
);
