import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { usePrompts } from '../components/Prompts';
import { useNow } from '../hooks/useNow';
import { useDescribeError } from '../i18n/useDescribeError';
import { useSendCode } from './useSendCode';

const RESEND_AFTER_S = 60;

export function ResendButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const { toast } = usePrompts();
  const describeError = useDescribeError();
  const sendCode = useSendCode();
  const now = useNow(1_000);
  const [sentAt, setSentAt] = useState(now);
  const seconds = RESEND_AFTER_S - Math.round((now - sentAt) / 1_000);

  const resend = (): void => {
    setSentAt(now);
    sendCode(email).catch((error: unknown) => {
      setSentAt(0);
      toast(describeError(error));
    });
  };
  return (
    <Button
      look="bare"
      disabled={seconds > 0}
      label={seconds > 0 ? t('resendIn', { seconds }) : t('resend')}
      onPress={resend}
    />
  );
}
