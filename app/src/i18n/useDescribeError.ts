import { Refusal } from '@corkloom/core';
import { useTranslation } from 'react-i18next';
import { Unreachable } from '../api/ApiClient';

/** Words whatever a request or a write threw, in the user's language. */
export function useDescribeError(): (error: unknown) => string {
  const { t } = useTranslation();
  return error => {
    if (!(error instanceof Refusal))
      return error instanceof Unreachable ? t('errors.unreachable') : t('errors.unknown');
    const { code, details } = error.body;
    if (code === 'rate_limited')
      return t('errors.rate_limited', { count: Math.ceil(Number(details?.seconds ?? 60) / 60) });
    return t(`errors.${code}`, { defaultValue: t('errors.unknown') });
  };
}
