import { boundsOf, type Point } from '../canvas/geometry';
import type { Agreement } from '../records/siteVisit';
import { update, type UpdateOperation } from '../writes/operation';

/** The pad's own units, whatever its size on screen. */
export const SIGNATURE_PAD = { w: 600, h: 280, penWidth: 4 } as const;

const LARGEST_DOT = 16;
const LEAST_WRITING = 70;

function spanOf(stroke: readonly Point[]): number {
  const { w = 0, h = 0 } = boundsOf(stroke.map(point => ({ ...point, w: 0, h: 0 }))) ?? {};
  return Math.hypot(w, h);
}

/** False for a blank pad, for dots however many, and for a finger that only rested or slipped. */
export function isSignature(strokes: readonly (readonly Point[])[]): boolean {
  const spans = strokes.map(spanOf).filter(span => span > LARGEST_DOT);
  return spans.reduce((sum, span) => sum + span, 0) >= LEAST_WRITING;
}

/** Signs exactly these words. No text equals a null base, so the terms are never merged with another edit. */
export function signing(
  { id, title, terms }: Pick<Agreement, 'id' | 'title' | 'terms'>,
  signaturePath: string,
  signedAt: string,
): UpdateOperation {
  return {
    ...update('agreements', id, { title, terms, signaturePath, signedAt }),
    base: { terms: null },
  };
}
