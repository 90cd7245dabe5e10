import { asAscii, withoutUnseenMarks } from './parsed';

export interface Address {
  type: 'web' | 'mail' | 'phone';
  /** Safe to open: its scheme is http, https, mailto or tel. */
  href: string;
  /** Where it really leads: the domain, mailbox or number. */
  target: string;
}

// A browser takes a backslash for a slash, and what stands before an "@" for a user's name.
const WEB =
  /^(https?):\/\/((?:[^\s/\\?#]*@)?([^\s/\\?#@:]+|\[[\da-f:]+\])(?::\d+)?(?:[/\\?#].*)?)$/i;
const BARE_DOMAIN = /^(?:(?:[\p{L}\d-]+\.)+\p{L}{2,}|\d{1,3}(?:\.\d{1,3}){3})(?::\d+)?(?:[/?#]|$)/u;
const MAIL = /^(?:mailto:)?(([^\s@:/?]+@[^\s@:/?]+)(?:\?.*)?)$/i;
const PHONE = /^(?:tel: ?|(?=(?:\D*\d){5}))(\(?\+?[\d ().-]*\d)$/i;
/** Tells "example.com" from "report.pdf". */
const SURELY_AN_ADDRESS =
  /^(?:https?:|mailto:|tel:|www\.)|\.(?:com|org|net|edu|gov|io|co\.\w\w)(?:[/?#]|$)/i;

/** Undefined for anything that must not be opened. */
export function parseAddress(typed: string): Address | undefined {
  const text = withoutUnseenMarks(typed);
  const escaped = (rest = ''): string => rest.replace(/[\s<>]/g, encodeURIComponent);

  const [, scheme, rest, host] = WEB.exec(BARE_DOMAIN.test(text) ? `https://${text}` : text) ?? [];
  if (scheme && host) {
    const target = host.toLowerCase().replace(/^www\./, '');
    return { type: 'web', href: `${scheme.toLowerCase()}://${escaped(rest)}`, target };
  }
  const [, message, mailbox] = MAIL.exec(text) ?? [];
  if (mailbox) return { type: 'mail', href: `mailto:${escaped(message)}`, target: mailbox };
  const number = PHONE.exec(asAscii(text))?.[1];
  // The "(0)" after a country code is not dialled.
  const digits = number?.replace(/(\d\)? ?)\(0\)/, '$1').replace(/[^+\d]/g, '');
  return number ? { type: 'phone', href: `tel:${digits}`, target: number } : undefined;
}

/** For text that nobody said was an address, such as a paste. */
export function recogniseAddress(text: string): Address | undefined {
  return SURELY_AN_ADDRESS.test(withoutUnseenMarks(text)) ? parseAddress(text) : undefined;
}
