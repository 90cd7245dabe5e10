import { formatPin, MAP_ZOOM, mapsAddress, parsePlace, type CardContent } from '@corkloom/core';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { useServices } from '../../../services';
import { useAppSelector } from '../../../store/hooks';
import { TOUCH_TARGET } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { CardControl } from '../../parts/CardControl';
import { CardText, FollowsText } from '../../parts/CardWords';
import type { CardViewProps } from '../cardView';
import { CardField, partsOf } from '../pieces/CardField';
import { CardLabel } from '../pieces/CardLabel';
import { CardProblem } from '../pieces/CardProblem';
import { useCardStyles } from '../pieces/cardStyles';
import { RoundControl } from '../pieces/RoundControl';
import { useOpenAddress } from '../pieces/useOpenAddress';
import { useParsedField } from '../pieces/useParsedField';
import { MapPicture } from './MapPicture';

/** Remembers that the picture of a place failed, until the network changes. */
function usePictureFailure(place: string): [hasFailed: boolean, onFail: () => void] {
  const { lifecycle } = useServices().device;
  const [failed, setFailed] = useState<string>();
  useEffect(
    () => (failed ? lifecycle.onWake(() => setFailed(undefined)) : undefined),
    [failed, lifecycle],
  );
  return [failed === place, useCallback(() => setFailed(place), [place])];
}

export function MapCard(props: CardViewProps<'map'>): ReactElement {
  const { t } = useTranslation('cards');
  const [styles, shared] = [useStyles(), useCardStyles()];
  const open = useOpenAddress();
  const mapsKey = useAppSelector(state => state.config.mapsKey);
  const { content, isEditing, onChange, onEdit, onDone } = props;
  const { label, pin, zoom } = content;
  const part = partsOf(props, pin ? 'label' : 'pin');
  const coordinates = pin ? formatPin(pin) : '';
  const [hasFailed, onFail] = usePictureFailure(coordinates);
  const hasPicture = !!pin && !!mapsKey && !hasFailed;
  const place = useParsedField<Partial<CardContent<'map'>>>({
    isEditing,
    value: { pin },
    text: coordinates,
    parse: parsePlace,
    onChange: value => onChange({ ...content, ...value }),
    onEnter: label ? onDone : () => onEdit('label'),
  });

  return (
    <FollowsText text={label} style={styles.map}>
      {hasPicture && <MapPicture pin={pin} zoom={zoom} mapsKey={mapsKey} onFail={onFail} />}
      <View style={[styles.words, hasPicture && styles.asCaption]}>
        <View style={shared.row}>
          <View style={[shared.rest, !hasPicture && shared.spaced]}>
            <View style={[shared.row, styles.label]}>
              {!hasPicture && <Icon name="map-marker-outline" size={18} color="greyText" />}
              <View style={shared.rest}>
                <CardLabel
                  {...part('label')}
                  view={props}
                  style={hasPicture ? shared.title : shared.caption}
                />
              </View>
            </View>
            <CardField
              {...part('pin')}
              {...place.input}
              label={t('map.coordinates')}
              placeholder={t('map.empty')}
              shown={coordinates.replaceAll('-', '−')}
              style={[
                !!place.input.value && styles.figures,
                hasPicture ? shared.caption : pin && styles.coordinates,
              ]}
            />
          </View>
          {hasPicture && (
            <RoundControl
              icon="open-in-new"
              label={t('map.open')}
              onPress={() => open(mapsAddress(pin))}
            />
          )}
        </View>
        {place.problem && <CardProblem problem={place.problem} />}
        {pin && !hasPicture && (
          <CardControl
            aria-label={t('map.open')}
            style={[shared.row, styles.open]}
            onPress={() => open(mapsAddress(pin))}
          >
            <CardText style={styles.openWords}>{t('map.open')}</CardText>
            <Icon name="open-in-new" size={15} color="blue" />
          </CardControl>
        )}
        {hasPicture && isEditing && (
          <View style={shared.row}>
            <CardText style={shared.caption}>{t('map.zoom', { zoom })}</CardText>
            <View style={shared.rest} />
            <RoundControl
              icon="minus"
              label={t('map.zoomOut')}
              disabled={zoom === MAP_ZOOM.least}
              onPress={() => onChange({ ...content, zoom: zoom - 1 })}
            />
            <RoundControl
              icon="plus"
              label={t('map.zoomIn')}
              disabled={zoom === MAP_ZOOM.most}
              onPress={() => onChange({ ...content, zoom: zoom + 1 })}
            />
          </View>
        )}
      </View>
    </FollowsText>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  map: { flexGrow: 1, flexShrink: 1 },
  words: { padding: 11 },
  asCaption: { paddingVertical: 5, paddingEnd: 6 },
  label: { gap: 8 },
  figures: { writingDirection: 'ltr' },
  coordinates: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  open: {
    alignSelf: 'flex-start',
    height: TOUCH_TARGET,
    marginTop: 10,
    marginBottom: -6,
    gap: 6,
    borderRadius: 8,
  },
  openWords: { fontSize: 13, fontWeight: '500', color: colors.blue },
}));
