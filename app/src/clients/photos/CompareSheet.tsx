import type { Size } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { FullSheet } from '../../components/FullSheet';
import { StoredPicture } from '../../files/StoredPicture';
import { CompareSlider } from './CompareSlider';
import { SideLabel, useAspectRatio } from './photoFrames';
import { SIDES, type Side } from './useKeepPhoto';

interface CompareSheetProps {
  paths: Record<Side, string>;
  caption: string;
  onClose: () => void;
}

const WAYS = ['slider', 'sideBySide'] as const;
const GAP = 8;

export function CompareSheet({ paths, caption, onClose }: CompareSheetProps): ReactElement {
  const { t } = useTranslation('site');
  const aspectRatio = useAspectRatio(paths.before);
  const [way, setWay] = useState<(typeof WAYS)[number]>('slider');
  const [{ w, h }, setRoom] = useState<Size>({ w: 0, h: 0 });

  const widthAmong = (columns: number, rows: number): number =>
    Math.max(0, Math.min((w + GAP) / columns - GAP, ((h + GAP) / rows - GAP) * aspectRatio));
  const [abreast, stacked] = [widthAmong(2, 1), widthAmong(1, 2)];
  const width = way === 'slider' ? widthAmong(1, 1) : Math.max(abreast, stacked);
  const frame = [styles.frame, { width, height: width / aspectRatio }];

  return (
    <FullSheet title={caption || t('photos.compare')} width={1_100} onClose={onClose}>
      <View
        style={[styles.room, abreast >= stacked && styles.abreast]}
        onLayout={({ nativeEvent: { layout } }) => setRoom({ w: layout.width, h: layout.height })}
      >
        {way === 'slider' ? (
          <View style={frame}>
            <CompareSlider paths={paths} width={width} />
          </View>
        ) : (
          SIDES.map(side => (
            <View key={side} style={frame}>
              <StoredPicture
                path={paths[side]}
                size="full"
                fit="contain"
                label={t(`photos.${side}.name`)}
              />
              <SideLabel side={side} />
            </View>
          ))
        )}
      </View>
      <View role="tablist" style={styles.ways}>
        {WAYS.map(name => (
          <Chip
            key={name}
            role="tab"
            label={t(`photos.${name}`)}
            isOn={way === name}
            onPress={() => setWay(name)}
          />
        ))}
      </View>
    </FullSheet>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: GAP, marginHorizontal: 16 },
  abreast: { flexDirection: 'row' },
  frame: { borderRadius: 16, overflow: 'hidden' },
  ways: { flexDirection: 'row', justifyContent: 'center', gap: 8, padding: 12 },
});
