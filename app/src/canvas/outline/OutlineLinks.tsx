import type { OutlineEntry } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { isolate } from '../../i18n/direction';
import { bringIntoView } from '../actions/navigating';
import { useEditor } from '../context';
import { useNodeWording } from '../parts/useNodeWording';

export function OutlineLinks({
  links,
  onFollow,
}: {
  links: OutlineEntry['leadsTo'];
  onFollow: (id: string) => void;
}): ReactElement[] {
  const { t } = useTranslation('canvas');
  const editor = useEditor();
  const wording = useNodeWording();
  const follow = (id: string): void => {
    editor.select([id]);
    bringIntoView(editor, [id]);
    onFollow(id);
  };
  return links.map(({ arrowId, node, label }) => (
    <Touchable key={arrowId} hitSlop={4} style={styles.link} onPress={() => follow(node.id)}>
      <Icon name="subdirectory-arrow-right" size={18} color="greyText" />
      <Text type="caption" color="greyText">
        {t('leadsTo')}
      </Text>
      {/* Apart, so that a name in another script than the interface's loses its end and not its start. */}
      <Text type="caption" color="greyText" numberOfLines={1} style={styles.words}>
        <Text type="captionStrong" color="blue">
          {wording.name(node)}
        </Text>
        {label ? ` · ${isolate(label)}` : ''}
      </Text>
    </Touchable>
  ));
}

const styles = StyleSheet.create({
  link: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginEnd: 44,
    paddingHorizontal: 8,
    borderRadius: 10,
  },
  words: { flex: 1 },
});
