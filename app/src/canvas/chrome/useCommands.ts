import type { Point } from '@corkloom/core';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { MenuGroup, MenuItem } from '../../components/Menu';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { COMMANDS, isAvailable, runCommand, type CommandName } from '../actions/commands';
import { useEditor } from '../context';

export const HAS_KEYBOARD = Platform.OS === 'web';
const IS_APPLE = HAS_KEYBOARD && navigator.userAgent.includes('Mac');
const KEY_NAMES: Record<string, string> = IS_APPLE
  ? { mod: '⌘', shift: '⇧', alt: '⌥', delete: '⌫', enter: '↩' }
  : { mod: 'Ctrl', delete: 'Del' };

/** A chord as it is printed on the keyboard. */
export function chordLabel(chord: string): string {
  const keys = chord
    .split(/\+(?!$)/)
    .map(key => KEY_NAMES[key] ?? key.charAt(0).toUpperCase() + key.slice(1));
  return `\u2066${keys.join(IS_APPLE ? '' : '+')}\u2069`;
}

interface Commands {
  describe: (name: CommandName) => MenuItem;
  /** Those of the commands that can run now. */
  items: (...names: (CommandName | false)[]) => MenuGroup;
}

export function useCommands(at?: Point): Commands {
  const { t } = useTranslation('canvas');
  const editor = useEditor();
  const showsKeys = useLayoutClass().isWide && HAS_KEYBOARD;
  const describe = (name: CommandName): MenuItem => {
    const { icon, keys, destructive } = COMMANDS[name];
    const shortcut = showsKeys && keys?.[0] ? chordLabel(keys[0]) : undefined;
    return {
      icon,
      shortcut,
      destructive,
      label: t(`commands.${name}`),
      onPress: () => runCommand(editor, name, at),
    };
  };
  return {
    describe,
    items: (...names) => names.map(name => name && isAvailable(editor, name) && describe(name)),
  };
}
