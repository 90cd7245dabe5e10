import { inflate, type Scene, type SectionNode } from '@corkloom/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { placedAt } from '../../theme/layout';
import { sectionLook, useTheme } from '../../theme/theme';
import { sectionBorder, SectionHeader, type SectionProps } from './SectionHeader';

/** A fill is see-through, and after this many of one colour another adds only the cost of painting it. */
const MOST_COATS = 3;

export function needsFill(scene: Scene, { id, record }: SectionNode): boolean {
  const beneath = scene.ancestorsOf(id).slice(0, MOST_COATS);
  return beneath.filter(outer => outer.record.color === record.color).length < MOST_COATS;
}

export const SectionFrame = memo(function PlacedSection({
  hasHeader = true,
  hasFill = true,
  ...props
}: SectionProps & { hasHeader?: boolean; hasFill?: boolean }): ReactElement {
  const { node, rect = node.rect, detail } = props;
  const { frame } = sectionLook(useTheme(), node.record.color, node.isFolded);
  const borderWidth = sectionBorder(detail);
  return (
    <View
      testID={`section-${node.id}`}
      style={[
        styles.section,
        hasFill || node.isFolded ? frame : { borderColor: frame.borderColor },
        { borderWidth },
        placedAt(rect),
      ]}
    >
      {hasHeader && <SectionHeader {...props} origin={inflate(rect, -borderWidth)} />}
    </View>
  );
});

const styles = StyleSheet.create({ section: { position: 'absolute', borderRadius: 16 } });
