import { CommonActions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardMenu } from '../board/workCard/CardMenu';
import { MissingCard } from '../board/workCard/MissingCard';
import { useWorkCard } from '../board/workCard/useWorkCard';
import { WorkCardBody } from '../board/workCard/WorkCardBody';
import { Header } from '../components/Header';
import { NotFetched } from '../components/NotFetched';
import { Page } from '../components/Page';
import { SyncNotices } from '../components/SyncNotices';
import type { Routes } from '../navigation/routes';
import { useFetchedProject } from '../projects/useFetchedProject';

export function WorkCardScreen({
  route,
  navigation,
}: NativeStackScreenProps<Routes, 'WorkCard'>): ReactElement {
  const { projectId, cardId } = route.params;
  const { t } = useTranslation('board');
  const { isKnown } = useFetchedProject(projectId);
  const { card, columnTitle = t('card.name') } = useWorkCard(projectId, cardId);
  const [isDeletedHere, setDeletedHere] = useState(false);
  const leave = (): void => {
    setDeletedHere(true);
    navigation.goBack();
  };

  // Opened by its address, the card has only Projects under it, and Back should lead to its board.
  useEffect(() => {
    const state = navigation.getState();
    const [first, second, third] = state.routes;
    if (first?.name !== 'Projects' || second?.key !== route.key || third) return;
    const board = { key: `${route.key}/board`, name: 'Project', params: { projectId } };
    navigation.dispatch(
      CommonActions.reset({ ...state, index: 2, routes: [first, board, second] }),
    );
  }, [navigation, route.key, projectId]);

  if (isDeletedHere) return <View />;
  if (!card)
    return (
      <Page leads="back" title={columnTitle}>
        {isKnown ? (
          <MissingCard onLeave={() => navigation.popTo('Project', { projectId })} />
        ) : (
          <NotFetched />
        )}
      </Page>
    );
  return (
    <View style={styles.screen}>
      <Header leads="back" title={columnTitle} end={<CardMenu card={card} onDeleted={leave} />} />
      <WorkCardBody key={cardId} card={card}>
        <SyncNotices />
      </WorkCardBody>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
