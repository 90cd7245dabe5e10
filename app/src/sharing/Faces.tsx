import type { Person } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../components/Avatar';
import { useUser } from '../store/hooks';
import { makeStyles } from '../theme/theme';
import { usePersonColor } from './usePersonColor';

interface FacesProps {
  projectId: string;
  people: Person[];
  size: number;
}

/** The overlapping avatars of those who are here. */
export function Faces({ projectId, people, size }: FacesProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('sharing');
  const colorOf = usePersonColor(projectId);
  const user = useUser();
  return (
    <View style={styles.faces}>
      {people.map(({ id, displayName: name }, position) => (
        <View
          key={id}
          {...(id !== user.id && {
            accessible: true,
            role: 'img',
            'aria-label': t('isHere', { name }),
          })}
          style={[styles.ring, position > 0 && { marginStart: -size / 4 }]}
        >
          <Avatar name={name} size={size} fill={colorOf(id)} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  faces: { flexDirection: 'row' },
  ring: { padding: 2, borderRadius: 999, backgroundColor: colors.card },
}));
