import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button';
import { LinkRow } from './LinkRow';
import { ResendButton } from './ResendButton';
import type { StepProps } from './step';

/** The ways on for someone whose code has not come. */
export function CodeLinks({ email, onStep }: StepProps): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <LinkRow>
      <Button
        look="bare"
        label={t('backToSignIn')}
        onPress={() => onStep({ form: 'password', email })}
      />
      <ResendButton email={email} />
    </LinkRow>
  );
}
