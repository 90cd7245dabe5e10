import type { SectionNode } from '@corkloom/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { tintOf, useTheme } from '../../theme/theme';
import { TYPE } from '../../theme/typography';
import { useEditor } from '../context';
import { WordsInput } from '../parts/WordsInput';
import { addNoteIn } from './addNote';
import { OutlineMenu } from './OutlineMenu';

interface OutlineSectionProps {
  node: SectionNode;
  depth: number;
  summary: string;
  isEditing: boolean;
}

export const OutlineSection = memo(function ListedSection({
  node,
  depth,
  summary,
  isEditing,
}: OutlineSectionProps): ReactElement {
  const { t } = useTranslation('canvas');
  const editor = useEditor();
  const { id, title, color } = node.record;
  const tint = { color: tintOf(useTheme(), color).strong };
  const name = title || t('section.untitled');
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.words}
        onPress={() => editor.typing.start(id, { place: 'outline' })}
      >
        {isEditing ? (
          <WordsInput label={t('section.title')} initial={title} style={[TYPE.heading, tint]} />
        ) : (
          <Text type="heading" role="heading" aria-level={Math.min(6, depth + 2)} style={tint}>
            {name}
          </Text>
        )}
        {summary !== '' && (
          <Text type="caption" color="greyText">
            {summary}
          </Text>
        )}
      </Pressable>
      <IconButton
        icon="plus"
        label={t('outline.addTo', { name })}
        tooltipSide="none"
        onPress={() => addNoteIn(editor, id)}
      />
      <OutlineMenu node={node} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginTop: 12 },
  words: { flex: 1, minHeight: 44, justifyContent: 'center', paddingStart: 4 },
});
