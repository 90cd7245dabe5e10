import { useTranslation } from 'react-i18next';
import { useMoment } from '../i18n/useMoment';
import { useUser } from '../store/hooks';

/** The account's plan, with its end where it has or had one. */
export function usePlanWording(): string {
  const { t } = useTranslation('account');
  const moment = useMoment();
  const { plan, planEndsAt } = useUser();
  if (planEndsAt === null) return t(`plans.${plan}`);
  return t(`planEnd.${plan}`, { date: moment(planEndsAt).format('LL') });
}
