import { toAsciiDigits } from './account';

/** Without case, accents, Arabic vowel marks or the letter forms that people type for one another. */
function folded(text: string): string {
  return toAsciiDigits(text.normalize('NFKD').toLowerCase())
    .replace(/[\u0300-\u036f]|[\u064b-\u065f]|\u0640/g, '')
    .replace(/ى/g, 'ي')
    .replace(/ة/g, 'ه')
    .replace(/ı/g, 'i')
    .replace(/ß/g, 'ss')
    .replace(/’/g, "'");
}

/** True when the text holds every word of the query, in any order. */
export function matchesQuery(text: string, query: string): boolean {
  const haystack = folded(text);
  return folded(query)
    .split(/\s+/)
    .every(word => haystack.includes(word));
}
