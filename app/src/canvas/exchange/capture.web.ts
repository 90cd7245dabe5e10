import type { View } from 'react-native';

export const LONGEST_PICTURE_SIDE = 4_000;
/** What Safari allows in one canvas. */
const MOST_PIXELS = 16_000_000;

export async function capture(view: View): Promise<string> {
  const element = view as unknown as HTMLElement;
  const { domToPng } = await import('modern-screenshot');
  const scale = Math.min(2, Math.sqrt(MOST_PIXELS / (element.offsetWidth * element.offsetHeight)));
  await document.fonts.ready;
  return (await domToPng(element, { scale })).replace(/^.*?,/, '');
}
