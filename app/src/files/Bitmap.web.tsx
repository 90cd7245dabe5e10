import type { CSSProperties, ReactElement } from 'react';
import type { BitmapProps } from './Bitmap';

const FILL: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
};

/** react-native-web's Image is blank for its first frame, so a card would flicker whenever it is lifted. */
export function Bitmap({ uri, label, fit }: BitmapProps): ReactElement {
  return <img src={uri} alt={label} decoding="sync" style={{ ...FILL, objectFit: fit }} />;
}
