import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDescribeError } from '../i18n/useDescribeError';
import { Notice } from './Notice';

/** Why a form's last submission failed, with a way to try again. */
export function FormFailure({
  form,
}: {
  form: { failure: unknown; submit: () => void };
}): ReactElement | null {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  return form.failure ? (
    <Notice
      message={describeError(form.failure)}
      action={{ label: t('retry'), onPress: form.submit }}
    />
  ) : null;
}
