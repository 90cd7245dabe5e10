import type { ComponentType, SVGAttributes } from 'react';

type ShapeProps = SVGAttributes<SVGElement> & { testID?: string };

/** The browser's own element. The library's wrapper costs more than the shape that it draws. */
function plain(Tag: 'circle' | 'path' | 'rect'): ComponentType<ShapeProps> {
  return ({ testID, ...props }) => <Tag data-testid={testID} {...props} />;
}

export const Circle = plain('circle');
export const Path = plain('path');
export const Rect = plain('rect');
