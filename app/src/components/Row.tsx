import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface RowProps extends Omit<TouchableProps, 'children'> {
  label: string;
  caption?: string;
  icon?: IconName;
  trailing?: ReactNode;
  /** Makes the row one choice among several. */
  checked?: boolean;
  destructive?: boolean;
  numberOfLines?: number;
}

export function Row({
  label,
  caption,
  icon,
  trailing,
  checked,
  destructive,
  numberOfLines,
  style,
  ...props
}: RowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} color={destructive ? 'red' : 'greyText'} />}
      <View style={styles.words}>
        <Text color={destructive ? 'red' : 'text'} numberOfLines={numberOfLines}>
          {label}
        </Text>
        {caption ? (
          <Text type="caption" color="greyText" numberOfLines={numberOfLines}>
            {caption}
          </Text>
        ) : null}
      </View>
      {trailing}
      {checked !== undefined && (
        <Icon
          name={checked ? 'check-circle' : 'circle-outline'}
          color={checked ? 'ink' : 'greyText'}
        />
      )}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'radio'}
      aria-checked={checked}
      {...props}
      style={[styles.row, style]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
    paddingHorizontal: 16,
  },
  words: { flex: 1 },
});
