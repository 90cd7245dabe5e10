import { parseHex } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useCopy } from '../../../hooks/useCopy';
import { makeStyles } from '../../../theme/theme';
import { CardControl } from '../../parts/CardControl';
import { CardText, FollowsText } from '../../parts/CardWords';
import type { CardViewProps } from '../cardView';
import { CardField, partsOf } from '../pieces/CardField';
import { CardProblem } from '../pieces/CardProblem';
import { useCardStyles } from '../pieces/cardStyles';
import { useParsedField } from '../pieces/useParsedField';
import { ColorPicker } from './ColorPicker';

export function SwatchCard(props: CardViewProps<'colorSwatch'>): ReactElement {
  const { t } = useTranslation('cards');
  const [styles, shared] = [useStyles(), useCardStyles()];
  const copy = useCopy();
  const { content, isEditing, onChange, onEdit, onDone } = props;
  const { name, hex } = content;
  const part = partsOf(props, hex ? 'name' : 'hex');
  const code = hex?.toUpperCase() ?? '';
  const typed = useParsedField({
    isEditing,
    value: hex,
    text: code,
    parse: parseHex,
    onChange: value => onChange({ name, hex: value }),
    onEnter: name ? onDone : () => onEdit('name'),
  });

  return (
    <>
      <View style={[styles.paint, !!hex && { backgroundColor: hex }]}>
        {!hex && <Icon name="palette-outline" color="greyText" />}
        {!hex && <CardText style={shared.caption}>{t('swatch.empty')}</CardText>}
      </View>
      <FollowsText text={name} style={styles.words}>
        <View style={[shared.row, styles.line]}>
          <View style={shared.rest}>
            <CardField
              {...part('name')}
              label={t('swatch.name')}
              value={name}
              style={[shared.title, styles.field]}
              onChangeText={text => onChange({ name: text, hex })}
              onEnter={onDone}
            />
          </View>
          {isEditing && (
            <CardField
              {...part('hex')}
              {...typed.input}
              label={t('swatch.hex')}
              boxStyle={styles.hex}
              style={[shared.caption, styles.field, styles.code]}
            />
          )}
          {!isEditing && !!hex && (
            <CardControl
              aria-label={t('swatch.copy', { code })}
              style={[shared.row, styles.copy]}
              onPress={() => copy(code)}
            >
              <CardText style={shared.caption}>{code}</CardText>
              <Icon name="content-copy" size={13} color="greyText" />
            </CardControl>
          )}
        </View>
        {typed.problem && (
          <View style={styles.problem}>
            <CardProblem problem={typed.problem} />
          </View>
        )}
      </FollowsText>
      {isEditing && (
        <ColorPicker
          hex={hex}
          onChange={picked => {
            typed.forget();
            onChange({ name, hex: picked });
          }}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  paint: {
    flexGrow: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    backgroundColor: colors.hover,
    boxShadow: `0 1px 0 ${colors.hover}`,
  },
  words: { paddingHorizontal: 11 },
  line: { gap: 8 },
  field: { paddingTop: 10, paddingBottom: 10 },
  hex: { width: 72 },
  code: { writingDirection: 'ltr' },
  copy: { alignSelf: 'stretch', gap: 5, borderRadius: 8 },
  problem: { marginTop: -8, marginBottom: 10 },
}));
