import { localDay, type PhotoPair } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { PendingChip } from '../../components/PendingChip';
import { Text } from '../../components/Text';
import type { Picture } from '../../device/files';
import { useHoldPicture } from '../../hooks/useKeptPicture';
import { makeStyles } from '../../theme/theme';
import { useWording } from '../useWording';
import { CompareSheet } from './CompareSheet';
import { AwaitedPhoto, ChoosablePhoto, ViewablePhoto } from './photoFrames';
import { useKeepPhoto } from './useKeepPhoto';

export function PairCard({ pair, onEdit }: { pair: PhotoPair; onEdit?: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('site');
  const { day } = useWording();
  const keepPhoto = useKeepPhoto(pair);
  const holdPicture = useHoldPicture({ clientId: pair.clientId }, t('photos.after.name'));
  const [isComparing, setComparing] = useState(false);
  const { id, beforePath, afterPath, caption, createdAt } = pair;
  // The pair may have gone, or the storage be full, and a photo from the camera has no other copy.
  const addAfter = async (picture: Picture): Promise<void> => {
    const hold = holdPicture(picture);
    if (await keepPhoto('after', picture)) hold?.drop();
    else hold?.release();
  };
  const absent = onEdit ? (
    <ChoosablePhoto side="after" onChoose={picture => void addAfter(picture)} />
  ) : (
    <AwaitedPhoto />
  );

  return (
    <View style={styles.card}>
      <View style={styles.photos}>
        <ViewablePhoto side="before" path={beforePath} caption={caption} />
        {afterPath ? <ViewablePhoto side="after" path={afterPath} caption={caption} /> : absent}
      </View>
      <View style={styles.foot}>
        <View style={styles.words}>
          {caption !== '' && <Text numberOfLines={3}>{caption}</Text>}
          <View style={styles.date}>
            <Text type="caption" color="greyText">
              {day(localDay(createdAt))}
            </Text>
            {onEdit && <PendingChip id={id} />}
          </View>
        </View>
        {afterPath && (
          <IconButton
            icon="compare"
            label={t('photos.compare')}
            tooltipSide="above"
            onPress={() => setComparing(true)}
          />
        )}
        {onEdit && (
          <IconButton
            icon="pencil-outline"
            label={t('photos.edit')}
            tooltipSide="above"
            onPress={onEdit}
          />
        )}
      </View>
      {isComparing && afterPath && (
        <CompareSheet
          paths={{ before: beforePath, after: afterPath }}
          caption={caption}
          onClose={() => setComparing(false)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    flexGrow: 1,
    padding: 8,
    borderRadius: 24,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  photos: { flexDirection: 'row', gap: 6 },
  foot: { flexDirection: 'row', alignItems: 'center', minHeight: 50, paddingTop: 6 },
  words: { flex: 1, paddingHorizontal: 8, paddingVertical: 2 },
  date: { flexDirection: 'row', alignItems: 'center', gap: 8 },
}));
