import { asAscii } from '../cards/typed/parsed';

/** A phone number without its layout. "00" is "+", and the "(0)" after a country code is not dialled. */
export function asDialled(typed: string): string {
  return asAscii(typed)
    .replace(/^tel:|[ ./‐-]/gi, '')
    .replace(/^\(?(\+|00)/, '+')
    .replace(/^(\+\d{1,3})\)?\(0\)/, '$1')
    .replace(/[()]/g, '');
}
