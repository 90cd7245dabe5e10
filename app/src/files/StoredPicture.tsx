import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { makeStyles } from '../theme/theme';
import { Bitmap, type BitmapProps } from './Bitmap';
import type { PictureSize } from './FileCache';
import { usePicture } from './usePicture';

interface StoredPictureProps extends Omit<BitmapProps, 'uri'> {
  path: string;
  size: PictureSize;
}

const FAULT_ICONS = { missing: 'image-off-outline', unreachable: 'cloud-off-outline' } as const;

/** Fills its parent with an uploaded or queued picture, or says why it cannot. */
export function StoredPicture({ path, size, ...bitmap }: StoredPictureProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('files');
  const { uri, fault } = usePicture(path, size);
  if (uri) return <Bitmap uri={uri} {...bitmap} />;
  return (
    <View aria-busy={!fault} style={styles.absent}>
      <Icon name={fault ? FAULT_ICONS[fault] : 'image-outline'} size={24} color="greyText" />
      {fault && (
        <Text type="caption" color="greyText" centred>
          {t(`picture.${fault}`)}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  absent: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 12,
    backgroundColor: colors.well,
  },
}));
