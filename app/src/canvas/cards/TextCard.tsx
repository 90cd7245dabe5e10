import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FollowsText } from '../parts/CardWords';
import type { CardViewProps } from './cardView';
import { CardField, partsOf } from './pieces/CardField';
import { useBareColor } from './pieces/useBareColor';

export function TextCard(props: CardViewProps<'text'>): ReactElement {
  const { t } = useTranslation('cards');
  const { content, color, onChange } = props;
  return (
    <FollowsText text={content.text}>
      <CardField
        {...partsOf(props, 'text')('text')}
        label={t('kinds.text')}
        placeholder={t('text.empty')}
        value={content.text}
        style={[styles.text, useBareColor(color)]}
        onChangeText={text => onChange({ text })}
      />
    </FollowsText>
  );
}

const styles = StyleSheet.create({ text: { fontSize: 16, lineHeight: 24 } });
