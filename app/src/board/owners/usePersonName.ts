import { useTranslation } from 'react-i18next';
import { usePeople } from '../../sharing/usePeople';

/** Names someone by id. A person who has left the project is not named. */
export function usePersonName(projectId: string): (personId: string) => string {
  const { t } = useTranslation('board');
  const people = usePeople(projectId);
  return personId => people.find(({ id }) => id === personId)?.displayName ?? t('formerMember');
}
