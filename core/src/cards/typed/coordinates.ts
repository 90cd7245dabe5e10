import { clamp } from '../../canvas/geometry';
import { asAscii, type Parsed } from './parsed';

export type Pin = [latitude: number, longitude: number];

export interface Place {
  pin: Pin;
  /** Known only from a maps address. */
  zoom?: number;
}

export const MAP_ZOOM = { least: 1, most: 20 } as const;

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)`;
/** The pin that an address names comes before the middle of its view. */
const IN_ADDRESS = [
  `!3d${DEGREES}!4d${DEGREES}(?!.*!3d)`,
  `mlat=${DEGREES}&mlon=${DEGREES}`,
  `(?:[?&](?:q|query|ll|coordinate|destination|center)=|/(?:place|search)/)${DEGREES},[+ ]?${DEGREES}`,
  `(?:@|^geo:)${DEGREES},${DEGREES}`,
  String.raw`map=\d+/${DEGREES}/${DEGREES}`,
].map(pattern => new RegExp(pattern, 'i'));
const ZOOM_IN_ADDRESS = /,(\d+)(?:\.\d+)?z|[?&#](?:z|zoom|map)=(\d+)/;

const AMOUNT = String.raw`\d{1,3}(?:[.,]\d+)?`;
const SIGNED = `[+-]?${AMOUNT}(?: ?°(?: ?${AMOUNT} ?'(?: ?${AMOUNT} ?")?)?)?`;
/** Beside a compass letter, spaces are enough to part degrees, minutes and seconds. */
const UNSIGNED = `${AMOUNT}(?:[°' ]+${AMOUNT}){0,2}[°'" ]*`;
const WRITTEN = [
  `^(${SIGNED})[,;/ ]+(${SIGNED})$`,
  `^(${UNSIGNED}[NSEW])[,;/ ]*(${UNSIGNED}[NSEW])$`,
  `^([NSEW] ?${UNSIGNED})[,;/ ]*([NSEW] ?${UNSIGNED})$`,
].map(pattern => new RegExp(pattern));
/** Either comma of "51,5,7" could be the decimal one. */
const UNCLEAR = /^[+-]?\d+,\d+,\d+$/;

function pairIn(text: string, patterns: RegExp[]): [string, string] | undefined {
  const match = patterns.map(pattern => pattern.exec(text)).find(Boolean);
  return match?.slice(1, 3) as [string, string] | undefined;
}

function degreesIn(angle: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = (angle.match(/\d+(?:[.,]\d+)?/g) ?? []).map(
    amount => Number(amount.replace(',', '.')),
  );
  if (minutes >= 60 || seconds >= 60) return Infinity;
  const size = Number((degrees + minutes / 60 + seconds / 3600).toFixed(6));
  return /[-SW]/.test(angle) ? 0 - size : size;
}

function placeAt(angles: [string, string], zoom?: string): Parsed<Place> {
  const pin: Pin = [degreesIn(angles[0]), degreesIn(angles[1])];
  if (Math.abs(pin[0]) > 90 || Math.abs(pin[1]) > 180) return { problem: 'coordinatesOutOfRange' };
  return {
    value: zoom ? { pin, zoom: clamp(Number(zoom), MAP_ZOOM.least, MAP_ZOOM.most) } : { pin },
  };
}

function placeInAddress(address: string): Parsed<Place> {
  const pair = pairIn(address.replace(/%2C(?:%20)?/gi, ','), IN_ADDRESS);
  const zoom = ZOOM_IN_ADDRESS.exec(address);
  return pair ? placeAt(pair, zoom?.[1] ?? zoom?.[2]) : { problem: 'addressWithoutCoordinates' };
}

/** Reads decimal degrees, degrees with minutes and seconds, or a maps address that holds coordinates. */
export function parsePlace(typed: string): Parsed<Place> {
  const text = asAscii(typed.replace(/[º˚]/g, '°'));
  if (/^geo:|[a-z]{2}:?\//i.test(text)) return placeInAddress(text);

  const written = text
    .toUpperCase()
    .replace(/^[([] ?| ?[)\]]$/g, '')
    .replace(/[′’‘]/g, "'")
    .replace(/''|[”“]/g, '"');
  const pair = UNCLEAR.test(written) ? undefined : pairIn(written, WRITTEN);
  if (!pair) return { problem: 'notCoordinates' };
  if (/[EW]/.test(pair[0])) pair.reverse();
  return /[EW]/.test(pair[0]) || /[NS]/.test(pair[1])
    ? { problem: 'notCoordinates' }
    : placeAt(pair);
}

export function formatPin(pin: Pin): string {
  return pin.map(degrees => Number(degrees.toFixed(6))).join(', ');
}
