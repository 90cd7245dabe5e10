import {
  ArrowRouter,
  boundsOf,
  inflate,
  overlaps,
  routeScene,
  Scene,
  strokeBounds,
  type Rect,
  type Routes,
  type Tables,
} from '@corkloom/core';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { isRefusal } from '../../api/ApiClient';
import { DirectionView } from '../../components/DirectionView';
import type { FileCache } from '../../files/FileCache';
import { pictureSizeFor } from '../../files/pictures';
import { useServices } from '../../services';
import { TEXT_GROWTH, TextGrowthContext } from '../../theme/textScale';
import { makeStyles } from '../../theme/theme';
import { useEditor } from '../context';
import { SceneLayers } from '../stage/SceneLayers';
import { Stage } from '../stage/Stage';
import { capture, LONGEST_PICTURE_SIDE } from './capture';

const MARGIN = 32;
/** For fetched pictures to be drawn. */
const SETTLE_MS = 500;

/** The whole canvas, or one section with what is in it, unfolded. */
function pictureOf(
  whole: Scene,
  sectionId: string | null,
): { scene: Scene; routes: Routes; area: Rect } {
  const section = whole.section(sectionId);
  let { tables } = whole;
  if (section) {
    const only = <T extends { id: string }>(
      table: Record<string, T>,
      keep: (record: T) => boolean,
    ): Record<string, T> =>
      Object.fromEntries(Object.entries(table).filter(([, record]) => keep(record)));
    const ids = new Set(whole.withContents([section.id]).map(({ id }) => id));
    const strokes = only(tables.strokes, stroke => overlaps(strokeBounds(stroke), section.extent));
    tables = {
      ...tables,
      strokes,
      cards: only(tables.cards, ({ id }) => ids.has(id)),
      sections: only(tables.sections, ({ id }) => ids.has(id)),
    } satisfies Tables;
  }
  const scene = new Scene(tables);
  const routes = routeScene(new ArrowRouter(), scene);
  const parts = [
    scene.bounds() ?? { x: 0, y: 0, w: 0, h: 0 },
    ...[...routes.values()].map(({ bounds }) => bounds),
  ];
  return { scene, routes, area: inflate(boundsOf(parts) as Rect, MARGIN) };
}

/** Rejects if a picture that exists can be shown in no size. */
async function fetchPictures({ tables }: Scene, cache: FileCache | undefined): Promise<void> {
  await Promise.all(
    Object.values(tables.cards).map(async card => {
      const path = card.kind === 'image' && card.content.path;
      if (!path) return;
      await cache?.loadPicture(path, pictureSizeFor(card)).catch((error: unknown) => {
        if (!isRefusal(error, 'not_found') && !cache.peek(path, 'thumbnail')) throw error;
      });
    }),
  );
}

/** Mounts the canvas's real views where nobody sees them, and captures them once. */
export function Snapshot({
  sectionId,
  onCapture,
}: {
  sectionId: string | null;
  onCapture: (png: Promise<string>) => void;
}): ReactElement {
  const styles = useStyles();
  const editor = useEditor();
  const [picture] = useState(() => pictureOf(editor.scene, sectionId));
  const { area } = picture;
  const zoom = Math.min(1, LONGEST_PICTURE_SIDE / Math.max(area.w, area.h));
  const view = useSharedValue({ x: -area.x * zoom, y: -area.y * zoom, zoom });
  const sheet = useRef<View>(null);
  const cache = useServices().workspace.files?.cache;
  const take = useEffectEvent(async () => {
    const fetched = fetchPictures(picture.scene, cache);
    await Promise.allSettled([fetched]);
    await new Promise<void>(resolve => setTimeout(resolve, SETTLE_MS));
    // It is gone if the sheet was closed meanwhile.
    const drawn = sheet.current;
    if (drawn) onCapture(fetched.then(() => capture(drawn)));
  });
  useEffect(() => void take(), []);

  return (
    <DirectionView aria-hidden direction="ltr" style={styles.beneath}>
      <View
        ref={sheet}
        collapsable={false}
        style={[
          styles.sheet,
          { width: Math.ceil(area.w * zoom), height: Math.ceil(area.h * zoom) },
        ]}
      >
        <Stage view={view} extent={area}>
          <TextGrowthContext value={TEXT_GROWTH.none}>
            <SceneLayers {...picture} detail={1} />
          </TextGrowthContext>
        </Stage>
      </View>
    </DirectionView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  beneath: { position: 'absolute', top: 0, left: 0, zIndex: -1, pointerEvents: 'none' },
  sheet: { overflow: 'hidden', backgroundColor: colors.page },
}));
