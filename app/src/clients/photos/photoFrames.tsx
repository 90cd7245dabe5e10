import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { Menu } from '../../components/Menu';
import { useAnchored } from '../../components/Popover';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Picture, PictureSource } from '../../device/files';
import { Bitmap } from '../../files/Bitmap';
import { PictureViewer } from '../../files/PictureViewer';
import { StoredPicture } from '../../files/StoredPicture';
import { useChooseFile } from '../../files/useChooseFile';
import { usePicture } from '../../files/usePicture';
import { useServices } from '../../services';
import { makeStyles } from '../../theme/theme';
import type { Side } from './useKeepPhoto';

/** A pair does not store its pictures' shapes. */
export function useAspectRatio(path: string): number {
  const { uri } = usePicture(path, 'thumbnail');
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  useEffect(() => {
    if (uri) Image.getSize(uri, (width, height) => setAspectRatio(width / height));
  }, [uri]);
  return aspectRatio;
}

export function SideLabel({
  side,
  style,
}: {
  side: Side;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation('site');
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.label, style ?? styles.labelAtStart]}>
      <Text type="badge">{t(`photos.${side}.name`)}</Text>
    </View>
  );
}

interface ViewablePhotoProps {
  side: Side;
  path: string;
  caption: string;
}

export function ViewablePhoto({ side, path, caption }: ViewablePhotoProps): ReactElement {
  const { t } = useTranslation('site');
  const styles = useStyles();
  const aspectRatio = useAspectRatio(path);
  const [isOpen, setOpen] = useState(false);
  const name = t(`photos.${side}.name`);
  return (
    <>
      <Touchable
        feedback="fade"
        aria-label={t(`photos.${side}.view`)}
        style={styles.frame}
        onPress={() => setOpen(true)}
      >
        <StoredPicture path={path} size="thumbnail" fit="cover" label={name} />
        <SideLabel side={side} />
      </Touchable>
      {isOpen && (
        <PictureViewer
          {...{ path, caption, aspectRatio }}
          name={`${name}.jpg`}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function AwaitedPhoto(): ReactElement {
  const { t } = useTranslation('site');
  return (
    <View style={useStyles().frame}>
      <Text type="caption" color="greyText" centred>
        {t('photos.toCome')}
      </Text>
      <SideLabel side="after" />
    </View>
  );
}

interface ChoosablePhotoProps {
  side: Side;
  chosen?: Picture | null;
  path?: string | null;
  onChoose: (picture: Picture) => void;
}

export function ChoosablePhoto({
  side,
  chosen,
  path,
  onChoose,
}: ChoosablePhotoProps): ReactElement {
  const { t } = useTranslation(['site', 'files']);
  const styles = useStyles();
  const { hasCamera } = useServices().device.media;
  const { choosePicture } = useChooseFile();
  const menu = useAnchored();
  const label = t(`photos.${side}.${chosen || path ? 'replace' : 'add'}`);
  const bitmap = { fit: 'cover', label: t(`photos.${side}.name`) } as const;
  const choose = (source: PictureSource): void =>
    void choosePicture(source).then(picture => picture && onChoose(picture));

  return (
    <>
      <Touchable
        {...(hasCamera ? menu.trigger : { onPress: () => choose('gallery') })}
        feedback="fade"
        aria-label={label}
        style={styles.frame}
      >
        {chosen && <Bitmap uri={chosen.uri} {...bitmap} />}
        {!chosen && path && <StoredPicture path={path} size="thumbnail" {...bitmap} />}
        {chosen || path ? (
          <SideLabel side={side} />
        ) : (
          <>
            <Icon name="camera-plus-outline" size={26} />
            <Text type="captionStrong" color="softText" centred style={styles.invitation}>
              {label}
            </Text>
          </>
        )}
      </Touchable>
      {menu.popover && (
        <Menu
          {...menu.popover}
          label={label}
          groups={[
            [
              {
                icon: 'camera-outline',
                label: t('files:picture.camera'),
                onPress: () => choose('camera'),
              },
              {
                icon: 'image-outline',
                label: t('files:picture.gallery'),
                onPress: () => choose('gallery'),
              },
            ],
          ]}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  frame: {
    flex: 1,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    overflow: 'hidden',
    backgroundColor: colors.well,
  },
  invitation: { paddingTop: 6, paddingHorizontal: 12 },
  label: {
    position: 'absolute',
    top: 8,
    paddingVertical: 3,
    paddingHorizontal: 9,
    borderRadius: 11,
    backgroundColor: colors.card,
    boxShadow: shadows.control,
  },
  labelAtStart: { start: 8 },
}));
