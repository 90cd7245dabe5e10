import type { ReactNode } from 'react';
import type { MenuGroup } from '../components/Menu';

export function useSharingActions(_projectId: string): { items: MenuGroup; sheet: ReactNode } {
  return { items: [], sheet: null };
}
