import type { Rect, SectionNode } from '@corkloom/core';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { DirectionContext } from '../../i18n/direction';
import { placedAt } from '../../theme/layout';
import { sectionLook, useTheme } from '../../theme/theme';
import { headerLayout } from '../editor/headerLayout';
import { CardHostContext } from '../parts/cardHost';
import { CardText } from '../parts/CardWords';
import { WordsInput } from '../parts/WordsInput';
import { useCanvasHost } from './useCanvasHost';

interface SectionFrameProps {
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

export const SectionFrame = memo(function PlacedSection({
  node,
  rect = node.rect,
  detail,
  titleRoom,
  summary,
  isEditing,
  isPending,
}: SectionFrameProps): ReactElement {
  const { t } = useTranslation(['canvas', 'sync']);
  const { id, record, isFolded } = node;
  const { frame: look, titleColor: color } = sectionLook(useTheme(), record.color, isFolded);
  const frame = useRef<View>(null);
  const host = useCanvasHost(frame, rect, false);
  const header = headerLayout({ rect, isFolded }, detail, titleRoom);
  const { scale, isTitleOnly } = header;
  const isLegible = rect.w * detail >= LEGIBLE.width && scale * detail >= LEGIBLE.scale;
  const titleStyle = [styles.title, { color, fontSize: 14 * scale, lineHeight: 20 * scale }];

  return (
    <View
      ref={frame}
      testID={`section-${id}`}
      style={[styles.section, look, { borderWidth: Math.max(1, 0.7 / detail) }, placedAt(rect)]}
    >
      {(isEditing || isLegible) && (
        <View style={[styles.header, { top: header.rect.y - rect.y - 1, height: header.rect.h }]}>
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
            <CardHostContext value={host}>
              <WordsInput
                label={t('section.title')}
                initial={record.title}
                style={titleStyle}
                boxStyle={[styles.input, { marginTop: (header.rect.h - 20 * scale) / 2 }]}
              />
            </CardHostContext>
          ) : (
            <CardText numberOfLines={1} style={[titleStyle, styles.restingTitle]}>
              {record.title || t('section.untitled')}
            </CardText>
          )}
          {record.locked && <Icon name="lock-outline" size={14 * scale} tint={color} />}
          {isPending && !isTitleOnly && <Badge label={t('sync:pending')} style={styles.chip} />}
          {!isTitleOnly && !isEditing && (
            <CardText
              numberOfLines={1}
              style={[styles.summary, { color, fontSize: 12 * scale, lineHeight: 20 * scale }]}
            >
              {summary}
            </CardText>
          )}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  section: { position: 'absolute', borderRadius: 16 },
  header: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 12,
  },
  fold: { alignItems: 'center' },
  title: { fontWeight: '600' },
  restingTitle: { flexShrink: 1, marginRight: 4 },
  input: { flex: 1, alignSelf: 'flex-start' },
  chip: { marginLeft: 4 },
  summary: { flex: 1, paddingLeft: 8, textAlign: 'right', fontWeight: '500' },
});
