import { htmlEscape } from 'escape-goat';
import type { Direction } from '../../i18n/direction';
import { LIGHT_COLORS } from '../../theme/colors';

interface CopyContents {
  language: string;
  direction: Direction;
  parties: [firm: string, client: string];
  title: string;
  terms: string;
  /** A `data:` address. */
  signature: string;
  signatureLabel: string;
  signedAt: string;
  zone: string;
}

/** A page that needs no other file. The template escapes every value. */
export function clientCopy(copy: CopyContents): string {
  const { text, greyText, line } = LIGHT_COLORS;
  return htmlEscape`<!doctype html>
<html lang="${copy.language}" dir="${copy.direction}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${copy.title}</title>
<style>
  @page { margin: 18mm }
  body { max-width: 42em; margin: 0 auto; padding: 2em; font: 16px/1.6 system-ui, sans-serif; color: ${text}; overflow-wrap: anywhere }
  header { padding-bottom: 1em; border-bottom: 1px solid ${line}; color: ${greyText} }
  h1 { font-size: 1.6em; line-height: 1.3 }
  main { white-space: pre-wrap; unicode-bidi: plaintext }
  footer { margin-top: 2em; break-inside: avoid }
  img { display: block; width: 20em; max-width: 100%; margin-bottom: 0.5em; border-bottom: 1px solid ${line} }
</style>
<header><bdi>${copy.parties[0]}</bdi> · <bdi>${copy.parties[1]}</bdi></header>
<h1 dir="auto">${copy.title}</h1>
<main dir="auto">${copy.terms}</main>
<footer>
  <img src="${copy.signature}" alt="${copy.signatureLabel}">
  ${copy.signedAt} <bdi>(${copy.zone})</bdi>
</footer>
</html>
`;
}
