import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PictureSource } from '../../../device/files';
import { useServices } from '../../../services';
import { CardText, FollowsText } from '../../parts/CardWords';
import { ChooseControl } from './ChooseControl';
import { FILE_TEXT } from './FileRow';

interface EmptyPictureProps {
  disabled?: boolean;
  onChoose: (source: PictureSource) => void;
}

export function EmptyPicture({ disabled, onChoose }: EmptyPictureProps): ReactElement {
  const { t } = useTranslation('files');
  const { hasCamera } = useServices().device.media;
  const control = (source: PictureSource): ReactElement => (
    <ChooseControl
      icon={source === 'camera' ? 'camera-outline' : 'image-plus-outline'}
      label={t(`picture.${source}`)}
      disabled={disabled}
      onPress={() => onChoose(source)}
    />
  );
  return (
    <FollowsText text="" style={styles.empty}>
      <View style={styles.controls}>
        {hasCamera && control('camera')}
        {control('gallery')}
      </View>
      {!hasCamera && (
        <CardText isHint style={[FILE_TEXT.detail, styles.hint]}>
          {t('picture.dropHint')}
        </CardText>
      )}
    </FollowsText>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2, padding: 11 },
  controls: { maxWidth: '100%' },
  hint: { textAlign: 'center' },
});
