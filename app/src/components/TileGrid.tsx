import {
  Children,
  isValidElement,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

const GAP = 16;

/** As many equal columns as fit. */
export function TileGrid({
  leastTileWidth,
  children,
}: PropsWithChildren<{ leastTileWidth: number }>): ReactElement {
  const [width, setWidth] = useState(0);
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
