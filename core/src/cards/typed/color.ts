import { asAscii, type Parsed } from './parsed';

/** Each from 0 to 1. */
export interface Hsv {
  hue: number;
  saturation: number;
  brightness: number;
}

/** Gives six lower-case digits after a "#". */
export function parseHex(typed: string): Parsed<string> {
  const digits = /^#* ?([\da-f]{3}|[\da-f]{6});?$/.exec(asAscii(typed).toLowerCase())?.[1];
  if (!digits) return { problem: 'notColor' };
  return { value: `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}` };
}

export function hexOf({ hue, saturation, brightness }: Hsv): string {
  const channels = [5, 3, 1].map(offset => {
    const sixth = (offset + hue * 6) % 6;
    const share = brightness * (1 - saturation * Math.max(0, Math.min(sixth, 4 - sixth, 1)));
    return Math.round(share * 255)
      .toString(16)
      .padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

export function hsvOf(hex: string): Hsv {
  const channel = (at: number): number => parseInt(hex.slice(at, at + 2), 16) / 255;
  const [red, green, blue] = [channel(1), channel(3), channel(5)];
  const brightness = Math.max(red, green, blue);
  const spread = brightness - Math.min(red, green, blue);
  if (spread === 0) return { hue: 0, saturation: 0, brightness };
  let sixth = 4 + (red - green) / spread;
  if (brightness === red) sixth = 6 + (green - blue) / spread;
  else if (brightness === green) sixth = 2 + (blue - red) / spread;
  return { hue: (sixth % 6) / 6, saturation: spread / brightness, brightness };
}
