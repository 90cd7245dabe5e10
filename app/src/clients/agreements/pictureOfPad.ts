import type { Point } from '@corkloom/core';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export interface SignedPad {
  paper: RefObject<View | null>;
  strokes: Point[][];
}

/** The address of a picture of the signature. */
export async function pictureOfPad({ paper }: SignedPad): Promise<string> {
  // iOS gives a bare path.
  return (await captureRef(paper, { format: 'png' })).replace(/^\//, 'file:///');
}
