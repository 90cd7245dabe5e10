import { parseAddress, type Address } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { FollowsText } from '../parts/CardWords';
import type { CardViewProps } from './cardView';
import { CardField, partsOf } from './pieces/CardField';
import { CardProblem } from './pieces/CardProblem';
import { useCardStyles } from './pieces/cardStyles';
import { RoundControl } from './pieces/RoundControl';
import { useOpenAddress } from './pieces/useOpenAddress';

const ICONS: Record<Address['type'], IconName> = {
  web: 'open-in-new',
  mail: 'email-outline',
  phone: 'phone-outline',
};

export function LinkCard(props: CardViewProps<'link'>): ReactElement {
  const { t } = useTranslation('cards');
  const shared = useCardStyles();
  const open = useOpenAddress();
  const { content, isEditing, onChange, onEdit, onDone } = props;
  const { url, title } = content;
  const part = partsOf(props, url ? 'title' : 'url');
  const address = parseAddress(url);
  const isTypingAddress = isEditing && part('url').hasCaret;
  // Without a title the domain stands in for one, above the whole address.
  const heading = isEditing ? title : title || (address?.target ?? '');

  return (
    <FollowsText text={title || url} style={shared.centred}>
      <View style={[shared.row, styles.link]}>
        {!isEditing && !url && <Icon name="link-variant" size={18} color="greyText" />}
        <View style={shared.rest}>
          {(isEditing || heading !== '') && (
            <CardField
              {...part('title')}
              label={t('title')}
              value={heading}
              style={shared.title}
              onChangeText={typed => onChange({ url, title: typed })}
              onEnter={url ? onDone : () => onEdit('url')}
            />
          )}
          <CardField
            {...part('url')}
            label={t('link.address')}
            placeholder={t('link.empty')}
            value={url}
            shown={title ? address?.target : url}
            numberOfLines={1}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            style={shared.caption}
            onChangeText={typed => onChange({ url: typed, title })}
            onEnter={title ? onDone : () => onEdit('title')}
          />
        </View>
        {address && (
          <RoundControl
            icon={ICONS[address.type]}
            label={t('link.open', { target: address.target })}
            onPress={() => open(address.href)}
          />
        )}
      </View>
      {!address && url.trim() !== '' && !isTypingAddress && <CardProblem problem="notAddress" />}
    </FollowsText>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: 44, gap: 6, marginVertical: -2, marginEnd: -5 },
});
