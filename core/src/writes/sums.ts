import { RESOURCES, type Fields } from '../records/resources';
import { Refusal } from '../refusal';
import type { UpdateOperation } from './operation';

/**
 * The value of a summed field after an update with a `base`, which moves it by the difference. The
 * rest of that base, such as the currency, is what the sum relies on, so it must still hold.
 */
export function sumsAfter(
  { resource, base = {}, fields }: UpdateOperation,
  current: Fields,
): Fields {
  const { noun, summed } = RESOURCES[resource];
  const sums: Fields = {};
  if (!summed) return sums;
  for (const [field, seen] of Object.entries(base)) {
    const mine = fields[field];
    if (seen === current[field]) continue;
    const isMoved = summed.includes(field) && typeof seen === 'number' && typeof mine === 'number';
    const sum = isMoved ? Number(current[field]) + mine - seen : 0;
    if (sum <= 0) throw new Refusal('changed', `The ${noun}’s ${field} has changed.`);
    sums[field] = sum;
  }
  return sums;
}
