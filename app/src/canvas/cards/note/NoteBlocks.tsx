import { blocksText, type NoteBlock } from '@corkloom/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useStartAlignment } from '../../../components/useStartAlignment';
import { useDirection } from '../../../i18n/direction';
import { UNLAYERED } from '../../../theme/compositing';
import { FONTS } from '../../../theme/fonts';
import { makeStyles } from '../../../theme/theme';
import { CardText, FollowsText } from '../../parts/CardWords';
import { NoteSpans } from './NoteSpans';

export function NoteBlocks({ blocks }: { blocks: NoteBlock[] }): ReactElement {
  return <View style={useStyles().blocks}>{blocks.map(blockAt)}</View>;
}

function blockAt(block: NoteBlock, position: number): ReactElement {
  return <Block key={position} block={block} />;
}

function Block({ block }: { block: NoteBlock }): ReactElement {
  const styles = useStyles();
  switch (block.type) {
    case 'paragraph':
      return <NoteSpans spans={block.spans} />;
    case 'heading':
      return (
        <NoteSpans
          role="heading"
          aria-level={block.level}
          spans={block.spans}
          style={[styles.heading, [styles.largest, styles.large][block.level - 1]]}
        />
      );
    case 'code':
      return <CardText style={styles.code}>{block.text}</CardText>;
    case 'rule':
      return <View style={styles.ruled} />;
    case 'quote':
      return (
        <FollowsText text={blocksText([block])} style={styles.row}>
          <View style={styles.quoteBar} />
          <NoteBlocks blocks={block.blocks} />
        </FollowsText>
      );
    case 'list':
      return (
        <FollowsText role="list" text={blocksText([block])}>
          {block.items.map(({ done, blocks }, position) => (
            <View key={position} role="listitem" style={styles.row}>
              <Marker
                done={done}
                number={block.start === undefined ? undefined : block.start + position}
              />
              <View style={styles.item}>{blocks.map(blockAt)}</View>
            </View>
          ))}
        </FollowsText>
      );
    case 'table':
      return (
        <FollowsText text={blocksText([block])}>
          {block.rows.map((cells, row) => (
            <View key={row} style={[styles.row, styles.tableRow, row > 0 && styles.ruled]}>
              {cells.map((spans, column) => (
                <NoteSpans
                  key={column}
                  spans={spans}
                  style={[styles.cell, row === 0 && styles.heading]}
                />
              ))}
            </View>
          ))}
        </FollowsText>
      );
  }
}

function Marker({ done, number }: { done?: boolean; number?: number }): ReactElement {
  const look = [useStyles().marker, useStartAlignment(), { writingDirection: useDirection() }];
  const sign = number === undefined ? '•' : `${number}.`;
  return (
    <CardText style={look}>
      {done === undefined ? (
        sign
      ) : (
        <Icon name={done ? 'check-circle' : 'circle-outline'} size={14} />
      )}
    </CardText>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  blocks: { ...UNLAYERED, flexShrink: 1, gap: 6 },
  heading: { fontWeight: '600' },
  largest: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  large: { fontSize: 16, lineHeight: 23, fontWeight: '700' },
  code: {
    padding: 8,
    borderRadius: 6,
    fontFamily: FONTS.mono,
    fontSize: 12,
    lineHeight: 17,
    backgroundColor: colors.hover,
  },
  ruled: { borderTopWidth: 1, borderColor: colors.pressed },
  row: { flexDirection: 'row' },
  quoteBar: { width: 3, marginEnd: 8, borderRadius: 2, backgroundColor: colors.pressed },
  marker: { minWidth: 12, marginEnd: 5, flexShrink: 0, color: colors.greyText },
  item: { flexShrink: 1 },
  tableRow: { gap: 8, paddingVertical: 3 },
  cell: { width: 160, flexShrink: 1, minWidth: 0, fontSize: 13 },
}));
