import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { fileIconOf } from '../files/fileIcons';
import { OpenFileButton } from '../files/OpenFileButton';
import { StoredPicture } from '../files/StoredPicture';
import { useByteSize } from '../i18n/useByteSize';
import type { QueuedUpload } from '../store/queueSlice';
import { makeStyles } from '../theme/theme';

/** A refused file. This may be its only copy, as with a photo, so it can be taken out. */
export function UnsentFile({
  path,
  name,
  mimeType,
  bytes,
  isPicture,
}: QueuedUpload['upload'] & { path: string }): ReactElement {
  const styles = useStyles();
  const byteSize = useByteSize();
  return (
    <View style={styles.row}>
      <View style={styles.face}>
        {isPicture ? (
          <StoredPicture path={path} size="thumbnail" fit="cover" label={name} />
        ) : (
          <Icon name={fileIconOf({ name, mimeType })} size={24} />
        )}
      </View>
      <View style={styles.words}>
        <Text type="label" numberOfLines={2}>
          {name}
        </Text>
        {bytes > 0 && (
          <Text type="caption" color="greyText">
            {byteSize(bytes)}
          </Text>
        )}
      </View>
      <OpenFileButton path={path} name={name} mimeType={mimeType} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  face: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  words: { flex: 1 },
}));
