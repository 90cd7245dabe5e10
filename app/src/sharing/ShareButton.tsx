import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Capsule } from '../components/Capsule';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useLayoutClass } from '../hooks/useLayoutClass';
import { useUser } from '../store/hooks';
import { TOUCH_TARGET } from '../theme/layout';
import { Faces } from './Faces';
import { PeopleSheet } from './PeopleSheet';
import { useOthersHere } from './usePresence';

/** For a wide header. A phone has Share in its menu, and `Attendance` shows who is here. */
export function ShareButton({ projectId }: { projectId: string }): ReactElement {
  const { t } = useTranslation('sharing');
  const { isWide } = useLayoutClass();
  const user = useUser();
  const others = useOthersHere(projectId);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {isWide && (
        <Capsule>
          <Touchable aria-label={t('share')} style={styles.button} onPress={() => setOpen(true)}>
            {others.length > 0 ? (
              <Faces projectId={projectId} people={[user, ...others]} size={26} />
            ) : (
              <Icon name="account-plus-outline" size={22} />
            )}
            <Text type="label">{t('share')}</Text>
          </Touchable>
        </Capsule>
      )}
      {isOpen && <PeopleSheet projectId={projectId} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingStart: 10,
    paddingEnd: 14,
    borderRadius: 999,
  },
});
