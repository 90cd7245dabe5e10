import {
  Children,
  isValidElement,
  useDeferredValue,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

const GAP = 16;
const FIRST_TILES = 9;

/** As many equal columns as fit. */
export function TileGrid({
  leastTileWidth,
  children,
}: PropsWithChildren<{ leastTileWidth: number }>): ReactElement {
  const [width, setWidth] = useState(0);
  // What lies below the first screenful is drawn after it.
  const mostDrawn = useDeferredValue(Infinity, FIRST_TILES);
  const columns = Math.max(1, Math.floor(width / (leastTileWidth + GAP)));
  return (
    <View
      role="list"
      style={[styles.grid, width === 0 && styles.unmeasured]}
      // A screen that another covers measures zero.
      onLayout={({ nativeEvent: { layout } }) => setWidth(known => layout.width || known)}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .slice(0, mostDrawn)
        .map(tile => (
          <View
            key={tile.key}
            role="listitem"
            style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}
          >
            {tile}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  unmeasured: { opacity: 0 },
  cell: { padding: GAP / 2 },
});
