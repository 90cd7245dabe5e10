import { SIGNATURE_PAD, smoothPath } from '@corkloom/core';
import { LIGHT_COLORS } from '../../theme/colors';
import type { SignedPad } from './pictureOfPad';

const SCALE = 2;

export async function pictureOfPad({ strokes }: SignedPad): Promise<string> {
  const { w, h, penWidth } = SIGNATURE_PAD;
  const canvas = new OffscreenCanvas(w * SCALE, h * SCALE);
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  pen.scale(SCALE, SCALE);
  pen.strokeStyle = LIGHT_COLORS.ink;
  pen.lineWidth = penWidth;
  pen.lineCap = pen.lineJoin = 'round';
  pen.stroke(new Path2D(strokes.map(smoothPath).join('')));
  return URL.createObjectURL(await canvas.convertToBlob());
}
