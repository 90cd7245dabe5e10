import { isFiltering, NO_FILTER, withLabelToggled, type BoardFilter } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../components/Chip';
import { PAGE_MARGIN } from '../theme/layout';
import { LabelsSheet } from './labels/LabelsSheet';
import { OwnersSheet } from './owners/OwnersSheet';
import { usePersonName } from './owners/usePersonName';

interface FilterBarProps {
  projectId: string;
  filter: BoardFilter;
  /** Everyone who owns a card, former members too. */
  ownerIds: string[];
  onChange: (filter: BoardFilter) => void;
}

export function FilterBar({ projectId, filter, ownerIds, onChange }: FilterBarProps): ReactElement {
  const { t } = useTranslation('board');
  const nameOf = usePersonName(projectId);
  const [sheet, setSheet] = useState<'label' | 'owner'>();
  const close = (): void => setSheet(undefined);
  const chooser = (kind: 'label' | 'owner', [first, ...more]: string[]): ReactElement => (
    <Chip
      label={
        more.length > 0
          ? t(`filter.${kind}s`, { chosen: more.length + 1 })
          : (first ?? t(`filter.${kind}`))
      }
      isOn={!!first}
      onPress={() => setSheet(kind)}
    />
  );

  return (
    <>
      <ScrollView
        horizontal
        role="toolbar"
        aria-label={t('filter.title')}
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={t('filter.all')}
          isOn={!isFiltering(filter)}
          onPress={() => onChange(NO_FILTER)}
        />
        <Chip
          label={t('filter.lateOnly')}
          isOn={filter.lateOnly}
          onPress={() => onChange({ ...filter, lateOnly: !filter.lateOnly })}
        />
        {chooser('label', filter.labels)}
        {chooser('owner', filter.ownerIds.map(nameOf))}
      </ScrollView>
      {sheet === 'label' && (
        <LabelsSheet
          projectId={projectId}
          title={t('filter.byLabel')}
          chosen={filter.labels}
          onToggle={name => onChange({ ...filter, labels: withLabelToggled(filter.labels, name) })}
          onClose={close}
        />
      )}
      {sheet === 'owner' && (
        <OwnersSheet
          projectId={projectId}
          title={t('filter.byOwner')}
          chosenIds={filter.ownerIds}
          moreIds={ownerIds}
          onChange={ids => onChange({ ...filter, ownerIds: ids })}
          onClose={close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: PAGE_MARGIN, paddingBottom: 10 },
});
