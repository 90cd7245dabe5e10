import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { usePeople } from '../../sharing/usePeople';
import { usePersonColor } from '../../sharing/usePersonColor';
import { makeStyles } from '../../theme/theme';
import { usePersonName } from './usePersonName';

const MOST_SHOWN = 4;

export function MemberAvatar({
  projectId,
  id,
  size,
}: {
  projectId: string;
  id: string;
  size: number;
}): ReactElement {
  const styles = useStyles();
  const colorOf = usePersonColor(projectId);
  const person = usePeople(projectId).find(member => member.id === id);
  if (person) return <Avatar name={person.displayName} size={size} fill={colorOf(id)} />;
  return (
    <View style={[styles.former, { width: size, height: size }]}>
      <Icon name="account-outline" size={size * 0.64} color="greyText" />
    </View>
  );
}

export function OwnerAvatars({
  projectId,
  ids,
}: {
  projectId: string;
  ids: string[];
}): ReactElement {
  const styles = useStyles();
  const names = ids.map(usePersonName(projectId));
  return (
    <View role="img" aria-label={names.join(', ')} style={styles.row}>
      {ids.slice(0, MOST_SHOWN).map(id => (
        <View key={id} style={styles.ring}>
          <MemberAvatar projectId={projectId} id={id} size={26} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  former: {
    borderRadius: 999,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.drawerSelected,
  },
  row: { flexDirection: 'row', paddingStart: 6, marginVertical: -2, marginEnd: -2 },
  ring: { marginStart: -6, padding: 2, borderRadius: 999, backgroundColor: colors.card },
}));
