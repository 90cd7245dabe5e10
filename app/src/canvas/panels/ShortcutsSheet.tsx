import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/theme';
import { COMMANDS, type CommandName } from '../actions/commands';
import { chordLabel } from '../chrome/useCommands';

const ARROW_KEYS = '←↑↓→';

/** What the keyboard does beyond the commands. */
const GESTURES = {
  selectNext: `alt+${ARROW_KEYS}`,
  nudge: ARROW_KEYS,
  stretch: `alt+shift+${ARROW_KEYS}`,
  branch: `mod+${ARROW_KEYS}`,
  menu: 'shift+f10',
  escape: 'esc',
  pan: 'space',
  free: 'alt',
};

const GROUPS = {
  tools: ['select', 'hand', 'addNote', 'addCard', 'arrow', 'section', 'pen', 'eraser'],
  arrows: ['branch', 'connect', 'connections', 'reverse', 'goToStart', 'goToEnd'],
  sections: [
    'wrap',
    'moveToSection',
    'fold',
    'fitToContents',
    'flowAcross',
    'flowDown',
    'grid',
    'deleteWithContents',
  ],
  editing: ['edit', 'escape', 'undo', 'redo', 'copy', 'cut', 'paste', 'duplicate', 'delete'],
  arranging: [
    'selectNext',
    'selectAll',
    'nudge',
    'stretch',
    'free',
    'toFront',
    'toBack',
    'lock',
    'menu',
  ],
  view: [
    'pan',
    'zoomIn',
    'zoomOut',
    'actualSize',
    'fitAll',
    'fitSelection',
    'search',
    'outline',
    'minimap',
  ],
} satisfies Record<string, (CommandName | keyof typeof GESTURES)[]>;

function isGesture(name: string): name is keyof typeof GESTURES {
  return name in GESTURES;
}

export function ShortcutsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('canvas');
  return (
    <Sheet title={t('commands.shortcuts')} width={1000} onClose={onClose}>
      <View style={styles.groups}>
        {(Object.keys(GROUPS) as (keyof typeof GROUPS)[]).map(group => (
          <View key={group} style={styles.group}>
            <Text type="captionStrong" color="greyText" role="heading">
              {t(`shortcuts.groups.${group}`)}
            </Text>
            {GROUPS[group].map(name => (
              <View key={name} style={styles.row}>
                <Text type="small" style={styles.name}>
                  {isGesture(name) ? t(`shortcuts.${name}`) : t(`commands.${name}`)}
                </Text>
                <Text type="tiny" color="softText" style={styles.keys}>
                  {chordLabel(isGesture(name) ? GESTURES[name] : (COMMANDS[name].keys?.[0] ?? ''))}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 32, rowGap: 24 },
  group: { flexGrow: 1, flexBasis: 280, gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
  keys: {
    minWidth: 24,
    paddingVertical: 3,
    paddingHorizontal: 7,
    borderRadius: 6,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: colors.well,
  },
}));
