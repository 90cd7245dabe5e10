import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlanComparison } from '../account/PlanComparison';
import { Page } from '../components/Page';
import { Text } from '../components/Text';
import type { Routes } from '../navigation/routes';
import { useUser } from '../store/hooks';

export function UpgradeScreen({ route }: NativeStackScreenProps<Routes, 'Upgrade'>): ReactElement {
  const { t } = useTranslation('account');
  const { plan } = useUser();
  return (
    <Page leads="back" title={t('upgrade.title')} maxWidth={560}>
      <Text type="display" centred>
        {t('upgrade.headline')}
      </Text>
      <PlanComparison current={plan} reached={route.params?.limit} />
      <Text type="caption" color="greyText" centred>
        {t('upgrade.keepsWork')}
      </Text>
    </Page>
  );
}
