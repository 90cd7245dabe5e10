import { inflate } from '@corkloom/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { placedAt } from '../../theme/layout';
import { sectionLook, useTheme } from '../../theme/theme';
import { sectionBorder, SectionHeader, type SectionProps } from './SectionHeader';

export const SectionFrame = memo(function PlacedSection({
  hasHeader = true,
  ...props
}: SectionProps & { hasHeader?: boolean }): ReactElement {
  const { node, rect = node.rect, detail } = props;
  const { frame } = sectionLook(useTheme(), node.record.color, node.isFolded);
  const borderWidth = sectionBorder(detail);
  return (
    <View
      testID={`section-${node.id}`}
      style={[styles.section, frame, { borderWidth }, placedAt(rect)]}
    >
      {hasHeader && <SectionHeader {...props} origin={inflate(rect, -borderWidth)} />}
    </View>
  );
});

const styles = StyleSheet.create({ section: { position: 'absolute', borderRadius: 16 } });
