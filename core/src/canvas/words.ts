import { cardText } from '../cards/kinds';
import type { SceneNode } from './nodes';

const NAME_LENGTH = 80;

export function textOf(node: SceneNode): string {
  return node.resource === 'cards' ? cardText(node.record) : node.record.title;
}

/** What to call a node in a list: its first line. Empty when it has no words. */
export function nameOf(node: SceneNode): string {
  const [firstLine = ''] = textOf(node).trimStart().split('\n', 1);
  const letters = [...firstLine.trim()];
  return letters.length > NAME_LENGTH
    ? `${letters.slice(0, NAME_LENGTH).join('')}…`
    : letters.join('');
}
