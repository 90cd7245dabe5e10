import { FREE_PIN_TRIES, PIN_DIGITS, pinSchema, signInSchema } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmailField } from '../../components/credentialFields';
import { FormFailure } from '../../components/FormFailure';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../services';
import { useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/selectors';
import type { Lock, WrongPin } from './ClientViewLock';
import { useClientViewLock } from './lockContext';
import { SecretField } from './SecretField';

interface LeaveSheetProps {
  lock: Lock;
  onDeviceCheck: () => void;
  onClose: () => void;
}

/** The owner's other ways out. A mailed code or a provider is never one: the client may hold the inbox too. */
export function LeaveSheet({ lock, onDeviceCheck, onClose }: LeaveSheetProps): ReactElement {
  const { t } = useTranslation('site');
  const [wantsPassword, setWantsPassword] = useState(!lock.pin && !lock.ownerKey);
  return (
    <Sheet title={t('clientView.leave')} onClose={onClose}>
      {wantsPassword ? (
        <PasswordExit email={lock.email} />
      ) : (
        <>
          {lock.ownerKey && (
            <Notice tone="plain" icon="lock-outline" message={t('clientView.notConfirmed')} />
          )}
          {lock.pin && <PinExit />}
          {lock.ownerKey && (
            <Button
              look={lock.pin ? 'well' : 'ink'}
              icon="fingerprint"
              label={t('clientView.useDevice')}
              onPress={onDeviceCheck}
            />
          )}
          <Button
            look="bare"
            label={t('clientView.usePassword')}
            onPress={() => setWantsPassword(true)}
          />
        </>
      )}
    </Sheet>
  );
}

function PinExit(): ReactElement {
  const { t } = useTranslation(['site', 'common']);
  const keeper = useClientViewLock();
  const [wrong, setWrong] = useState<WrongPin | null>(null);
  const form = useForm({
    schema: pinSchema,
    initialValues: { pin: '' },
    describeIssue: () => t('clientView.pin.rule', PIN_DIGITS),
    onSubmit: async ({ pin }) => setWrong(await keeper.leaveByPin(pin)),
  });
  return (
    <>
      <SecretField
        autoFocus
        selectTextOnFocus
        inputMode="numeric"
        label={t('clientView.pin.label')}
        onSubmitEditing={form.submit}
        {...form.secretField('pin')}
      />
      {wrong && (
        <Notice
          message={
            wrong.waitMs > 0
              ? t('common:errors.rate_limited', { count: Math.ceil(wrong.waitMs / 60_000) })
              : t('clientView.pin.wrong', { count: FREE_PIN_TRIES - wrong.tries })
          }
        />
      )}
      <FormFailure form={form} />
      <Button label={t('clientView.unlock')} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}

function PasswordExit({ email: lockedBy }: { email?: string }): ReactElement {
  const { t } = useTranslation(['site', 'common', 'auth']);
  const { workspace } = useServices();
  const keeper = useClientViewLock();
  const user = useAppSelector(selectUser);
  const email = lockedBy ?? user?.email ?? '';
  const form = useForm({
    schema: signInSchema,
    initialValues: { email, password: '' },
    onSubmit: async credentials => {
      await workspace.signIn('signin', credentials);
      await keeper.leaveAfterSignIn();
    },
  });
  return (
    <>
      {user?.hasPassword === false && <Notice tone="plain" message={t('clientView.noPassword')} />}
      {/* Only on a device that knows no account. Signing in there first clears whatever it holds. */}
      {email === '' && <EmailField {...form.field('email')} />}
      <SecretField
        autoFocus
        label={t('common:password')}
        hint={email || undefined}
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.secretField('password')}
      />
      <FormFailure form={form} />
      <Button label={t('auth:signIn')} busy={form.isSubmitting} onPress={form.submit} />
    </>
  );
}
