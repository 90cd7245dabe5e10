import type { PhotoPair } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TileGrid } from '../../components/TileGrid';
import { PairCard } from './PairCard';

interface PairGridProps {
  pairs: readonly PhotoPair[];
  /** Left out, the pairs can only be looked at. */
  onEdit?: (pair: PhotoPair) => void;
}

const STEP = 12;

/** Newest first, and a part at a time, since each pair fetches two pictures. */
export function PairGrid({ pairs, onEdit }: PairGridProps): ReactElement {
  const { t } = useTranslation('clients');
  const [shown, setShown] = useState(STEP);
  return (
    <>
      <TileGrid leastTileWidth={320}>
        {[...pairs]
          .sort((a, b) => b.createdAt - a.createdAt)
          .slice(0, shown)
          .map(pair => (
            <PairCard key={pair.id} pair={pair} onEdit={onEdit && (() => onEdit(pair))} />
          ))}
      </TileGrid>
      {pairs.length > shown && (
        <Button
          look="well"
          label={t('showMore', { left: pairs.length - shown })}
          onPress={() => setShown(shown + STEP)}
        />
      )}
    </>
  );
}
