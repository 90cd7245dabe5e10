import type { Point, Rect, SectionNode } from '@corkloom/core';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { DirectionContext } from '../../i18n/direction';
import { placedAt } from '../../theme/layout';
import { sectionLook, useTheme } from '../../theme/theme';
import { headerLayout } from '../editor/headerLayout';
import { CardText } from '../parts/CardWords';
import { CLIPPED } from '../../theme/compositing';
import { NameField } from './NameField';
import { PendingMark } from './PendingMark';

export interface SectionProps {
  node: SectionNode;
  rect?: Rect;
  detail: number;
  titleRoom: number;
  summary: string;
  isEditing?: boolean;
  isPending?: boolean;
}

/** On screen. Below these no title could be read. */
const LEGIBLE = { width: 30, scale: 0.22 };

const LETTER_WIDTH = 7;
/** The fold button, and enough of the summary to be read. */
const LEAST_BESIDE_TITLE = 105;

export function sectionBorder(detail: number): number {
  return Math.max(1, 0.7 / detail);
}

/** `origin` is where the contents of the view that holds it begin, on the canvas. */
export const SectionHeader = memo(function PlacedHeader({
  node: { record, isFolded, rect: restingRect },
  rect = restingRect,
  origin = { x: 0, y: 0 },
  detail,
  titleRoom,
  summary,
  isEditing,
  isPending,
}: SectionProps & { origin?: Point }): ReactElement | null {
  const { titleColor: color } = sectionLook(useTheme(), record.color, isFolded);
  const frame = useRef<View>(null);
  const header = headerLayout({ rect, isFolded }, detail, titleRoom);
  const { scale, isTitleOnly } = header;
  const isLegible = rect.w * detail >= LEGIBLE.width && scale * detail >= LEGIBLE.scale;
  if (!isLegible && !isEditing) return null;

  const border = sectionBorder(detail);
  const at = { x: rect.x + border, y: header.rect.y + border - 1 };
  const place = {
    x: at.x - origin.x,
    y: at.y - origin.y,
    w: rect.w - 2 * border,
    h: header.rect.h,
  };
  const hasSummaryRoom = rect.w / scale - record.title.length * LETTER_WIDTH >= LEAST_BESIDE_TITLE;
  const titleStyle = [styles.title, { color, fontSize: 14 * scale, lineHeight: 20 * scale }];
  return (
    <View ref={frame} collapsable={false} style={[styles.header, placedAt(place)]}>
      {!isTitleOnly && (
        <View style={[styles.fold, { width: header.foldWidth }]}>
          <DirectionContext value="ltr">
            <Icon
              name={isFolded ? 'chevron-right' : 'chevron-down'}
              size={20 * scale}
              tint={color}
            />
          </DirectionContext>
        </View>
      )}
      {isEditing ? (
        <NameField
          name="section.title"
          frame={frame}
          at={at}
          initial={record.title}
          style={titleStyle}
          boxStyle={[styles.input, { marginTop: (header.rect.h - 20 * scale) / 2 }]}
        />
      ) : (
        <CardText numberOfLines={1} style={[titleStyle, styles.line, styles.restingTitle]}>
          {record.title || <Untitled />}
        </CardText>
      )}
      {record.locked && <Icon name="lock-outline" size={14 * scale} tint={color} />}
      {isPending && !isTitleOnly && <PendingMark style={styles.chip} />}
      {!isTitleOnly && !isEditing && hasSummaryRoom && (
        <CardText
          numberOfLines={1}
          style={[
            styles.line,
            styles.summary,
            { color, fontSize: 12 * scale, lineHeight: 20 * scale },
          ]}
        >
          {summary}
        </CardText>
      )}
    </View>
  );
});

function Untitled(): string {
  return useTranslation('canvas').t('section.untitled');
}

const styles = StyleSheet.create({
  header: { position: 'absolute', flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
  fold: { alignItems: 'center' },
  line: { ...CLIPPED, minWidth: 0 },
  title: { fontWeight: '600' },
  restingTitle: { flexShrink: 1, marginRight: 4 },
  input: { flex: 1, alignSelf: 'flex-start' },
  chip: { marginLeft: 4 },
  summary: { flex: 1, paddingLeft: 8, textAlign: 'right', fontWeight: '500' },
});
