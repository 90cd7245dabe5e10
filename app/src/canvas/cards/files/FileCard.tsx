import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { CardText } from '../../parts/CardWords';
import type { CardViewProps } from '../cardView';

export function FileCard({ content }: CardViewProps<'file'>): ReactElement {
  const { t } = useTranslation('files');
  return (
    <View style={styles.row}>
      <Icon name="file-question-outline" size={24} color="greyText" />
      <View style={styles.words}>
        <CardText numberOfLines={1} style={styles.name}>
          {content.name.split('/').at(-1)}
        </CardText>
        <CardText isHint style={styles.detail}>
          {t('file.missing')}
        </CardText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  words: { flexShrink: 1 },
  name: { fontWeight: '600' },
  detail: { fontSize: 13, lineHeight: 18 },
});
