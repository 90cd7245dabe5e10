import type { Link, Rect, Routes, Scene } from '@corkloom/core';
import type { ReactElement, ReactNode } from 'react';
import { titleRoom } from '../editor/headerLayout';
import { UNREADABLE_DETAIL } from '../editor/mounting';
import type { TypingSession } from '../editor/Typing';
import { useSummaryWording } from '../parts/useSummaryWording';
import { ArrowLabel, hasLabel } from './ArrowLabel';
import { ArrowLine } from './ArrowLine';
import { CardFrame } from './CardFrame';
import { FarLines } from './FarLines';
import { Ink } from './Ink';
import { needsFill, SectionFrame } from './SectionFrame';
import { SectionHeader } from './SectionHeader';
import { Silhouettes } from './Silhouettes';
import { WorldSvg, WorldViews } from './Stage';
import { useMountedParts } from './useMountedParts';
import { useWaitingCards } from './useWaitingCards';

interface SceneLayersProps {
  scene: Scene;
  routes: Routes;
  area: Rect;
  detail: number;
  leftOut?: ReadonlySet<string>;
  selection?: ReadonlySet<string>;
  pendingIds?: ReadonlySet<string>;
  session?: TypingSession | null;
  /** What a gesture draws: among the sections, over the cards, and over the ink. */
  slots?: { sections: ReactNode; cards: ReactNode; marks: ReactNode };
}

/** Up to this many cards cost little to draw in full, however small they are. */
const MOST_UNREADABLE_CARDS = 100;
const NONE: ReadonlySet<string> = new Set();

/** Everything at rest in an area: sections, then arrows, cards and ink. */
export function SceneLayers({
  scene,
  routes,
  area,
  detail,
  leftOut = NONE,
  selection = NONE,
  pendingIds = NONE,
  session,
  slots,
}: SceneLayersProps): ReactElement {
  const summaryOf = useSummaryWording(scene);

  const { sections, cards, lines, strokes } = useMountedParts(scene, routes, area, leftOut);

  const isFar = detail < UNREADABLE_DETAIL && cards.length > MOST_UNREADABLE_CARDS;
  const isLit = ({ id, from, to }: Link): boolean =>
    selection.has(id) || (selection.size === 1 && (selection.has(from) || selection.has(to)));
  const typedId = session?.place === 'canvas' ? session.id : undefined;
  // The card with the caret lies on top, and stays mounted wherever the view goes.
  const typedCard = scene.nodes.get(typedId ?? '');
  const waiting = useWaitingCards(isFar ? [] : cards, leftOut);
  const fullCards = isFar ? [] : cards.filter(card => !waiting.includes(card));
  const mountedCards =
    typedCard?.resource === 'cards'
      ? [...fullCards.filter(card => card !== typedCard), typedCard]
      : fullCards;

  return (
    <>
      <WorldViews>
        {sections.map(node => (
          <SectionFrame
            key={node.id}
            node={node}
            hasFill={needsFill(scene, node)}
            detail={detail}
            titleRoom={titleRoom(scene, node)}
            hasHeader={!isFar || node.id === typedId}
            summary={isFar ? '' : summaryOf(node.id)}
            isEditing={node.id === typedId}
            isPending={pendingIds.has(node.id)}
          />
        ))}
        {slots?.sections}
      </WorldViews>
      <WorldSvg>
        {isFar && <FarLines lines={lines} detail={detail} />}
        {lines.map(
          ({ link, route }) =>
            (!isFar || isLit(link)) && (
              <ArrowLine
                key={link.id}
                route={route}
                look={link}
                detail={detail}
                isHighlighted={isLit(link)}
              />
            ),
        )}
        <Silhouettes nodes={isFar ? cards : waiting} detail={detail} />
      </WorldSvg>
      <WorldViews>
        {/* Far out a title is taller than the gap above its section, so it goes over the cards there. */}
        {isFar &&
          sections.map(
            node =>
              node.id !== typedId && (
                <SectionHeader
                  key={node.id}
                  node={node}
                  detail={detail}
                  titleRoom={titleRoom(scene, node)}
                  summary=""
                  isPending={pendingIds.has(node.id)}
                />
              ),
          )}
        {mountedCards.map(node => (
          <CardFrame
            key={node.id}
            node={node}
            session={node.id === typedId ? session : undefined}
            isSelected={selection.size === 1 && selection.has(node.id)}
            isPending={pendingIds.has(node.id)}
          />
        ))}
        {!isFar &&
          lines
            .filter(({ link }) => hasLabel(link) || link.id === typedId || pendingIds.has(link.id))
            .map(({ link, route }) => (
              <ArrowLabel
                key={link.id}
                link={link}
                at={route.labelAt}
                isEditing={link.id === typedId}
                isPending={pendingIds.has(link.id)}
              />
            ))}
        {slots?.cards}
      </WorldViews>
      {strokes.length > 0 && (
        <WorldSvg>
          <Ink strokes={strokes} detail={detail} />
        </WorldSvg>
      )}
      <WorldSvg>{slots?.marks}</WorldSvg>
    </>
  );
}
