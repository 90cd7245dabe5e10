import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useUser } from '../../store/hooks';

interface Adding {
  isAsking: boolean;
  /** Opens the form, or Upgrade when the plan has no room. */
  start: () => void;
  stop: () => void;
}

export function useRoomFor(limit: 'firms' | 'clients', used: number): Adding {
  const navigation = useNavigation();
  const allowed = useUser().limits[limit];
  const [isAsking, setAsking] = useState(false);
  return {
    isAsking,
    start: () => (used < allowed ? setAsking(true) : navigation.navigate('Upgrade', { limit })),
    stop: () => setAsking(false),
  };
}
