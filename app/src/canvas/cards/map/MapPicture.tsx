import { mapPictureAddress, type Pin, type Size } from '@corkloom/core';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { makeStyles } from '../../../theme/theme';

interface MapPictureProps {
  pin: Pin;
  zoom: number;
  mapsKey: string;
  onFail: () => void;
}

/** Every picture is paid for, so none is asked for while a card is typed in, resized, measured or panned past. */
const SETTLE_MS = 400;
const PATIENCE_MS = 10_000;

export function MapPicture({ pin, zoom, mapsKey, onFail }: MapPictureProps): ReactElement {
  const { t } = useTranslation('cards');
  const styles = useStyles();
  const [size, setSize] = useState<Size>();
  const [uri, setUri] = useState<string>();
  const [loaded, setLoaded] = useState<string>();
  const wanted = size && mapPictureAddress(pin, zoom, size, mapsKey);
  // In a browser a new handler would start the loading again.
  const onLoad = useCallback(() => setLoaded(uri), [uri]);

  useEffect(() => {
    const settled = setTimeout(() => setUri(wanted), SETTLE_MS);
    return () => clearTimeout(settled);
  }, [wanted]);

  useEffect(() => {
    if (uri === loaded) return undefined;
    const overdue = setTimeout(onFail, PATIENCE_MS);
    return () => clearTimeout(overdue);
  }, [uri, loaded, onFail]);

  return (
    <View
      style={styles.picture}
      onLayout={({ nativeEvent: { layout } }) => setSize({ w: layout.width, h: layout.height })}
    >
      <Icon name="map-outline" size={28} color="greyText" />
      {uri && (
        <Image
          aria-label={t('kinds.map')}
          source={{ uri }}
          style={styles.image}
          onLoad={onLoad}
          onError={onFail}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  picture: {
    height: 130,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.hover,
  },
  image: { position: 'absolute', inset: 0 },
}));
