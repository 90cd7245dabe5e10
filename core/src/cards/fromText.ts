import type { Size } from '../canvas/geometry';
import type { CardBody } from './kinds';

/** The card that suits pasted or dropped text. */
export function cardFromText(text: string): CardBody & { size?: Size } {
  if (/^https?:\/\/\S+$/i.test(text.trim()))
    return { kind: 'link', content: { url: text.trim(), title: '' } };
  return { kind: 'note', content: { text } };
}
