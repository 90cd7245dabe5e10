import {
  ArrowRouter,
  routeScene,
  Scene,
  type Routes,
  type Size,
  type Tables,
} from '@corkloom/core';
import { startTransition, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dots } from '../components/Dots';
import { useAppSelector } from '../store/hooks';
import { selectTables } from '../store/selectors';
import { framing, Overview } from './Overview';

const MOST_SCALE = 0.3;
const pictures = new WeakMap<Tables, { scene: Scene; routes: Routes }>();

function pictureOf(tables: Tables): { scene: Scene; routes: Routes } {
  let picture = pictures.get(tables);
  if (!picture) {
    const scene = new Scene(tables);
    picture = { scene, routes: routeScene(new ArrowRouter(), scene, { avoidsCards: false }) };
    pictures.set(tables, picture);
  }
  return picture;
}

/** Fills its parent with a small picture of a canvas's real contents. */
export function CanvasPreview({ projectId }: { projectId: string }): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A page of previews is slow to draw, and must not hold up a tap.
        if (layout.width > 0) startTransition(() => setSize({ w: layout.width, h: layout.height }));
      }}
    >
      <Dots spacing={12} radius={0.8} />
      {size && <Contents projectId={projectId} size={size} />}
    </View>
  );
}

function Contents({ projectId, size }: { projectId: string; size: Size }): ReactElement | null {
  const picture = pictureOf(useAppSelector(state => selectTables(state, projectId)));
  const bounds = picture.scene.bounds();
  if (!bounds) return null;
  return (
    <View>
      <Overview {...picture} size={size} shown={framing(bounds, size, 12, MOST_SCALE)} />
    </View>
  );
}
