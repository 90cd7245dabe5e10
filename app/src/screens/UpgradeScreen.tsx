import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Offer } from '../billing/Offer';
import { LIMIT_NAMES, PlanComparison } from '../billing/PlanComparison';
import { useFreshPlan } from '../billing/useFreshPlan';
import { usePlanWording } from '../billing/usePlanWording';
import { Page } from '../components/Page';
import { Text } from '../components/Text';
import type { Routes } from '../navigation/routes';
import { useUser } from '../store/hooks';

/** In a shorter window the table would push the main button out of sight. */
const ROOM_FOR_BOTH = 800;

export function UpgradeScreen({ route }: NativeStackScreenProps<Routes, 'Upgrade'>): ReactElement {
  const { t } = useTranslation('account');
  const { plan, planEndsAt } = useUser();
  const planWording = usePlanWording();
  const [wasFree, setWasFree] = useState(false);
  if (plan === 'free' && !wasFree) setWasFree(true);
  useFreshPlan(true);

  const hasRisen = wasFree && plan === 'pro';
  // The parameter can come from a typed address.
  const reached = hasRisen ? undefined : LIMIT_NAMES.find(name => name === route.params?.limit);
  const standing = planEndsAt === null ? t(`upgrade.pitch.${plan}`) : planWording;
  const comparison = <PlanComparison current={plan} reached={reached} />;
  const offersFirst = useWindowDimensions().height < ROOM_FOR_BOTH;

  return (
    <Page leads="back" title={t('upgrade.title')} maxWidth={560}>
      <View style={styles.lead}>
        <Text type="display" centred>
          {t(`upgrade.headline.${plan}`)}
        </Text>
        <Text color="greyText" centred>
          {reached ? t(`reached.${reached}`) : standing}
        </Text>
      </View>
      {!offersFirst && comparison}
      <Offer />
      {offersFirst && comparison}
      <Text type="caption" color="greyText" centred>
        {t('upgrade.keepsWork')}
      </Text>
    </Page>
  );
}

const styles = StyleSheet.create({ lead: { gap: 4, marginBottom: 4 } });
