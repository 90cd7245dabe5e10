import { TRIAL_DAYS } from '@corkloom/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccountChange } from '../account/useAccountChange';
import { Button } from '../components/Button';
import { FormFailure } from '../components/FormFailure';
import { usePrompts } from '../components/Prompts';
import { Text } from '../components/Text';
import { useAttempt } from '../hooks/useAttempt';
import { isolate } from '../i18n/direction';
import { useServices } from '../services';
import { useUser } from '../store/hooks';
import type { BillingPlan, Entitlement } from './billing';
import { OperatorContact } from './OperatorContact';
import { useRedeem } from './useRedeem';

const isPaid = ({ plan, receipt }: Entitlement): boolean => plan === 'pro' && !!receipt;

/** The ways to Pro: the trial, then the store where there is one, and the operator where there is not. */
export function Offer(): ReactElement | null {
  const { t } = useTranslation('account');
  const { billing } = useServices();
  const { toast } = usePrompts();
  const { plan, planEndsAt, trialUsed } = useUser();
  const changeAccount = useAccountChange();
  const redeem = useRedeem();
  const attempt = useAttempt();
  const { run: load, ...loading } = useAttempt();
  const [store, setStore] = useState<{ plans: BillingPlan[]; granted: Entitlement }>();

  // Paid for, but not yet known to our server. Retry must not buy it again.
  const unredeemed = useRef<Entitlement>(undefined);

  useEffect(() => {
    if (!billing) return;
    load('store', async () =>
      setStore({ plans: await billing.getPlans(), granted: await billing.entitlement() }),
    );
  }, [billing, load, planEndsAt]);

  if (plan === 'pro' && planEndsAt === null) return null;
  const paidUntil = store && isPaid(store.granted) && store.granted.endsAt;
  if (plan === 'pro' && paidUntil && paidUntil <= Number(planEndsAt))
    return <SmallPrint>{t('offer.subscribed')}</SmallPrint>;

  const offersTrial = plan === 'free' && !trialUsed;
  const startTrial = async (): Promise<void> => {
    const granted = await billing?.startTrial();
    if (granted?.plan === 'free') return;
    await changeAccount({ method: 'POST', url: '/me/trial' });
    toast(t('offer.trialStarted'));
  };
  const accept = async (granted: Entitlement): Promise<void> => {
    await redeem(granted);
    toast(t('offer.welcome'));
  };
  const action = (name: string, task: () => Promise<void>): { busy: boolean; onPress(): void } => ({
    busy: attempt.running === name,
    onPress: () => attempt.run(name, task),
  });

  return (
    <View style={styles.offer}>
      {offersTrial && (
        <Button label={t('offer.trial', { count: TRIAL_DAYS })} {...action('trial', startTrial)} />
      )}
      {billing &&
        store?.plans.map(({ id, price }) => (
          <Button
            key={id}
            look={offersTrial ? 'well' : 'ink'}
            label={t('offer.subscribe', { price: isolate(price) })}
            {...action(id, async () => {
              const granted = unredeemed.current ?? (await billing.purchase(id));
              if (!isPaid(granted)) return;
              unredeemed.current = granted;
              await accept(granted);
              unredeemed.current = undefined;
            })}
          />
        ))}
      {!store && loading.running && <Button busy look="well" label={t('offer.askingStore')} />}
      <FormFailure form={loading} />
      <FormFailure form={attempt} />
      {billing ? (
        <>
          <SmallPrint>{t('offer.renews')}</SmallPrint>
          <Button
            look="bare"
            label={t('offer.restore')}
            style={styles.restore}
            {...action('restore', () => billing.restore().then(accept))}
          />
        </>
      ) : (
        <>
          {offersTrial && <SmallPrint>{t('offer.trialIsFree')}</SmallPrint>}
          <OperatorContact look={offersTrial ? 'well' : 'ink'} />
        </>
      )}
    </View>
  );
}

function SmallPrint({ children }: { children: string }): ReactElement {
  return (
    <Text type="caption" color="greyText" centred>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  offer: { gap: 10 },
  restore: { alignSelf: 'center' },
});
