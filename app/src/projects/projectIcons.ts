import type { ProjectKind } from '@corkloom/core';
import type { IconName } from '../components/Icon';

export const PROJECT_ICONS: Record<ProjectKind, IconName> = {
  canvas: 'vector-polyline',
  board: 'view-column-outline',
};
