import { z } from 'zod';
import type { Size } from '../canvas/geometry';
import { defineCardKind } from './definition';
import { formatPin, MAP_ZOOM, type Pin } from './typed/coordinates';
import { joined, labelled, lineField } from './wording';

/** The longest side that the Maps Static API draws. */
const LARGEST_PICTURE = 640;

function inAddress(pin: Pin): string {
  return formatPin(pin).replace(', ', '%2C');
}

export function mapsAddress(pin: Pin): string {
  return `https://www.google.com/maps/search/?api=1&query=${inAddress(pin)}`;
}

/** The picture has the proportions of `size`, so that Google's credit at its edge is never cropped. */
export function mapPictureAddress(pin: Pin, zoom: number, { w, h }: Size, key: string): string {
  const shrink = Math.min(1, LARGEST_PICTURE / Math.max(w, h));
  const size = [w, h].map(side => Math.max(1, Math.round(side * shrink))).join('x');
  const at = inAddress(pin);
  return `https://maps.googleapis.com/maps/api/staticmap?center=${at}&zoom=${zoom}&size=${size}&scale=2&markers=${at}&key=${encodeURIComponent(key)}`;
}

export const map = defineCardKind({
  schema: z.strictObject({
    label: lineField,
    /** One value, so that a merge never takes its latitude from one place and its longitude from another. */
    pin: z
      .tuple([z.number().min(-90).max(90), z.number().min(-180).max(180)])
      .nullable()
      .default(null),
    zoom: z.int().min(MAP_ZOOM.least).max(MAP_ZOOM.most).default(14),
  }),
  size: { w: 240, h: 136 },
  toText: ({ label, pin }) => joined([label, pin && formatPin(pin)]),
  toMarkdown: ({ label, pin }) =>
    labelled(label, pin && `[${formatPin(pin)}](${mapsAddress(pin)})`),
});
