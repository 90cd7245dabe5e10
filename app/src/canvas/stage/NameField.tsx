import type { Point } from '@corkloom/core';
import type { ComponentProps, ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { CardHostContext } from '../parts/cardHost';
import { WordsInput } from '../parts/WordsInput';
import { useCanvasHost } from './useCanvasHost';

interface NameFieldProps extends Omit<ComponentProps<typeof WordsInput>, 'label'> {
  name: 'section.title' | 'arrow.label';
  /** The view that holds the field, and where that lies on the canvas. */
  frame: RefObject<View | null>;
  at: Point;
}

/** A section's title or an arrow's label, while it is edited. */
export function NameField({ name, frame, at, ...field }: NameFieldProps): ReactElement {
  const { t } = useTranslation('canvas');
  return (
    <CardHostContext value={useCanvasHost(frame, at, false)}>
      <WordsInput label={t(name)} {...field} />
    </CardHostContext>
  );
}
