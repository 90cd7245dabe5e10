import type { ReactElement, ReactNode } from 'react';
import { IconButton, type IconButtonProps } from '../../components/IconButton';
import { Menu, type MenuGroup } from '../../components/Menu';
import { Popover, useAnchored } from '../../components/Popover';
import type { CommandName } from '../actions/commands';
import { useEditor, useSignal, useSignalPart } from '../context';
import type { Tool } from '../editor/Editor';
import { useCommands } from './useCommands';

export function CommandButton({
  name,
  ...props
}: Partial<IconButtonProps> & { name: CommandName }): ReactElement {
  const { icon, label, shortcut, onPress } = useCommands().describe(name);
  return (
    <IconButton
      icon={icon}
      label={label}
      shortcut={shortcut}
      tooltipSide="above"
      onPress={onPress}
      {...props}
    />
  );
}

export function ToolButton({ tool }: { tool: Exclude<Tool, 'selectMore'> }): ReactElement {
  const isChosen = useSignalPart(useEditor().tool, current => current === tool);
  return <CommandButton name={tool} look={isChosen ? 'ink' : 'bare'} isOn={isChosen} />;
}

export function HistoryButton({
  name,
  ...props
}: Partial<IconButtonProps> & { name: 'undo' | 'redo' }): ReactElement {
  const { history } = useEditor();
  return (
    <CommandButton
      name={name}
      disabled={!useSignal(name === 'undo' ? history.canUndo : history.canRedo)}
      {...props}
    />
  );
}

/** Opens a menu. Its items are worked out only while it is open. */
export function MenuButton({
  groups,
  tooltipSide = 'above',
  ...button
}: IconButtonProps & { tooltipSide?: 'above' | 'below'; groups: () => MenuGroup[] }): ReactElement {
  const { trigger, popover } = useAnchored();
  return (
    <>
      <IconButton {...button} {...trigger} tooltipSide={tooltipSide} />
      {popover && <Menu label={button.label} prefer={tooltipSide} groups={groups()} {...popover} />}
    </>
  );
}

export function PopoverButton({
  content,
  ...button
}: IconButtonProps & { content: (close: () => void) => ReactNode }): ReactElement {
  const { trigger, popover } = useAnchored();
  return (
    <>
      <IconButton {...button} {...trigger} tooltipSide="above" />
      {popover && (
        <Popover label={button.label} prefer="above" {...popover}>
          {content(popover.onClose)}
        </Popover>
      )}
    </>
  );
}
