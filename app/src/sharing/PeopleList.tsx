import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '../components/Avatar';
import { Badge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Text } from '../components/Text';
import { isolate } from '../i18n/direction';
import { useUser } from '../store/hooks';
import { makeStyles } from '../theme/theme';
import { useParting } from './useParting';
import { usePersonColor } from './usePersonColor';
import { useOthersHere } from './usePresence';
import type { SharingState } from './useSharing';

const FACE_SIZE = 36;

export function PeopleList({ sharing }: { sharing: SharingState }): ReactElement {
  const { projectId, people, invites, places, isOffline } = sharing;
  const styles = useStyles();
  const { t } = useTranslation('sharing');
  const { cancel, remove } = useParting(sharing);
  const colorOf = usePersonColor(projectId);
  const here = useOthersHere(projectId);
  const user = useUser();
  const isOwner = sharing.role === 'owner';

  const cross = (label: string, onPress: () => void): ReactNode =>
    isOwner && (
      <IconButton
        icon="close"
        color="greyText"
        tooltipSide="none"
        label={label}
        disabled={isOffline}
        onPress={onPress}
      />
    );

  return (
    <View>
      <View style={styles.heading}>
        <Text type="captionStrong" color="greyText">
          {t('people')}
        </Text>
        {isOwner && places.allowed > 0 && (
          <Text type="caption" color="greyText">
            {t('places', places)}
          </Text>
        )}
      </View>
      <View role="list" aria-label={t('people')}>
        {people.map((person, position) => {
          const { id, displayName: name, email } = person;
          return (
            <View key={id} role="listitem" style={styles.row}>
              <Avatar name={name} size={FACE_SIZE} fill={colorOf(id)} />
              <Lines
                first={id === user.id ? t('you', { name: isolate(name) }) : name}
                second={email}
              />
              {here.some(other => other.id === id) && <Badge color="mint" label={t('hereNow')} />}
              {position === 0 ? (
                <Badge label={t('owner')} />
              ) : (
                cross(t('remove.label', { name }), () => void remove(person))
              )}
            </View>
          );
        })}
        {invites.map(invite => (
          <View key={invite.id} role="listitem" style={styles.row}>
            <View style={styles.envelope}>
              <Icon name="email-outline" size={18} color="greyText" />
            </View>
            <Lines first={invite.email} second={t('invite.waiting')} />
            {cross(t('invite.cancel', { email: invite.email }), () => void cancel(invite))}
          </View>
        ))}
      </View>
    </View>
  );
}

function Lines({ first, second }: { first: string; second: string }): ReactElement {
  return (
    <View style={useStyles().lines}>
      <Text numberOfLines={1}>{first}</Text>
      <Text type="caption" color="greyText" numberOfLines={2}>
        {second}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    marginBottom: 4,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  lines: { flex: 1 },
  envelope: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: FACE_SIZE / 2,
    backgroundColor: colors.well,
  },
}));
