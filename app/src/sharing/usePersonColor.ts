import { personColor } from '@corkloom/core';
import { useTheme } from '../theme/theme';
import { usePeople } from './usePeople';

/** Gives the colour of someone's avatar and cursor, which is the same on every device. */
export function usePersonColor(projectId: string): (personId: string) => string {
  const { palette } = useTheme();
  const people = usePeople(projectId);
  return personId => palette[personColor(people, personId)].strong;
}
