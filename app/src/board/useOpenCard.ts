import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useLayoutClass } from '../hooks/useLayoutClass';
import type { Routes } from '../navigation/routes';

type ProjectRoute = NativeStackScreenProps<Routes, 'Project'>;

interface OpenCard {
  /** The card that is shown beside the board. */
  besideId?: string;
  open: (cardId: string) => void;
  close: () => void;
}

/** A card opens beside its board where there is room, and otherwise as a page of its own. */
export function useOpenCard(projectId: string): OpenCard {
  const navigation = useNavigation<ProjectRoute['navigation']>();
  const { cardId } = useRoute<ProjectRoute['route']>().params;
  const { isWide } = useLayoutClass();

  useEffect(() => {
    if (isWide || !cardId || !navigation.isFocused()) return;
    navigation.setParams({ cardId: undefined });
    navigation.navigate('WorkCard', { projectId, cardId });
  }, [navigation, isWide, projectId, cardId]);

  return {
    besideId: isWide ? cardId : undefined,
    open: id =>
      isWide
        ? navigation.setParams({ cardId: id })
        : navigation.navigate('WorkCard', { projectId, cardId: id }),
    close: () => navigation.setParams({ cardId: undefined }),
  };
}
