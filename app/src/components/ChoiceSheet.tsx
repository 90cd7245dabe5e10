import { clamp, matchesQuery } from '@corkloom/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLayoutClass } from '../hooks/useLayoutClass';
import { makeStyles } from '../theme/theme';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { Row } from './Row';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Choice {
  key: string;
  label: string;
  caption?: string;
  icon?: IconName;
  /** What a search looks through. The label, when left out. */
  words?: string;
  trailing?: ReactNode;
  onChoose: () => void;
}

interface ChoiceSheetProps {
  title: string;
  choices: Choice[];
  /** Raises the keyboard at once on a phone too. */
  startsWithSearch?: boolean;
  onClose: () => void;
}

const MOST_SHOWN = 60;
const MOST_AT_A_GLANCE = 5;

/** A list to choose one thing from, which narrows as the person types. Enter takes the marked row. */
export function ChoiceSheet({
  title,
  choices,
  startsWithSearch,
  onClose,
}: ChoiceSheetProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isWide } = useLayoutClass();
  const [{ query, marked }, setSearch] = useState({ query: '', marked: 0 });
  const matches = choices.filter(({ label, words }) =>
    matchesQuery(`${label} ${words ?? ''}`, query),
  );
  const shown = matches.slice(0, MOST_SHOWN);

  const choose = (choice: Choice | undefined): void => {
    if (!choice) return;
    onClose();
    choice.onChoose();
  };
  const isLong = startsWithSearch || choices.length > MOST_AT_A_GLANCE;
  // On a wide screen the field is also how the keyboard chooses.
  const search = (isLong || isWide) && (
    <SearchField
      label={t('search')}
      autoFocus={isWide || startsWithSearch}
      value={query}
      onChangeText={text => setSearch({ query: text, marked: 0 })}
      onSubmitEditing={() => choose(shown[marked])}
      onKeyPress={({ nativeEvent: { key } }) => {
        const step = { ArrowDown: 1, ArrowUp: -1 }[key];
        if (step) setSearch({ query, marked: clamp(marked + step, 0, shown.length - 1) });
      }}
    />
  );

  return (
    <Sheet tall={isLong} title={title} pinned={search} width={480} onClose={onClose}>
      <View style={styles.list}>
        {shown.map((choice, position) => (
          <View key={choice.key} style={styles.line}>
            <Row
              icon={choice.icon}
              label={choice.label}
              caption={choice.caption}
              numberOfLines={2}
              style={[styles.row, isWide && position === marked && styles.marked]}
              onPress={() => choose(choice)}
            />
            {choice.trailing}
          </View>
        ))}
      </View>
      {matches.length > shown.length && (
        <Text type="caption" color="greyText" centred>
          {t('searchForMore')}
        </Text>
      )}
      {matches.length === 0 && (
        <EmptyState
          icon="magnify"
          title={t('noMatches.title')}
          description={t('noMatches.description')}
        />
      )}
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: { marginHorizontal: -4 },
  line: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, borderRadius: 16 },
  marked: { backgroundColor: colors.hover },
}));
