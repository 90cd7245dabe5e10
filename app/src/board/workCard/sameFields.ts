import { isEqual, type WorkCard } from '@corkloom/core';
import { shallowEqual } from 'react-redux';

type CardProps = { card: WorkCard };

/** For `memo`, on a part that reads only these fields of its card. Typing in another part then skips it. */
export function sameFields(...fields: (keyof WorkCard)[]): (a: CardProps, b: CardProps) => boolean {
  return ({ card: before, ...others }, { card: after, ...nextOthers }) =>
    before.id === after.id &&
    shallowEqual(others, nextOthers) &&
    fields.every(field => isEqual(before[field], after[field]));
}
