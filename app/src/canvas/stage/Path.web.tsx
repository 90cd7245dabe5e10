import type { ReactElement, SVGProps } from 'react';

/** The browser's own element. The library's wrapper costs more than the path that it draws. */
export function Path({
  testID,
  ...props
}: SVGProps<SVGPathElement> & { testID?: string }): ReactElement {
  return <path data-testid={testID} {...props} />;
}
