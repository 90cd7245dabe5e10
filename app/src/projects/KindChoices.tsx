import { PROJECT_KINDS, type ProjectKind } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useIsTextLarge } from '../theme/textScale';
import { makeStyles } from '../theme/theme';
import { PROJECT_ICONS } from './projectIcons';

export function KindChoices({
  chosen,
  onChange,
}: {
  chosen: ProjectKind;
  onChange: (kind: ProjectKind) => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('projects');
  const isStacked = useIsTextLarge();
  return (
    <View
      role="radiogroup"
      aria-label={t('type')}
      style={[styles.choices, !isStacked && styles.inRow]}
    >
      {PROJECT_KINDS.map(kind => (
        <Touchable
          key={kind}
          role="radio"
          aria-label={t(`kinds.${kind}`)}
          aria-checked={kind === chosen}
          style={[styles.choice, !isStacked && styles.share, kind === chosen && styles.chosen]}
          onPress={() => onChange(kind)}
        >
          <View style={styles.icons}>
            <Icon name={PROJECT_ICONS[kind]} color="text" />
            <Icon
              name={kind === chosen ? 'check-circle' : 'circle-outline'}
              color={kind === chosen ? 'ink' : 'greyText'}
            />
          </View>
          <Text type="heading">{t(`kinds.${kind}`)}</Text>
          <Text type="caption" color="greyText">
            {t(`kindHints.${kind}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  choices: { gap: 10 },
  inRow: { flexDirection: 'row' },
  share: { flex: 1 },
  choice: {
    gap: 2,
    padding: 12,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.line,
  },
  chosen: { borderColor: colors.ink, boxShadow: `0 0 0 1px ${colors.ink}` },
  icons: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: 6 },
}));
