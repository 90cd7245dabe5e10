import type { Client } from '@corkloom/core';
import { useEffect, useRef, useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip } from '../../components/Chip';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useDirection } from '../../i18n/direction';
import { PAGE_MARGIN } from '../../theme/layout';
import { AgreementsTab } from '../agreements/AgreementsTab';
import { ContactsTab } from '../contacts/ContactsTab';
import { PaymentsTab } from '../payments/PaymentsTab';
import { PhotosTab } from '../photos/PhotosTab';
import { PromisesTab } from '../promises/PromisesTab';
import { VisitsTab } from '../visits/VisitsTab';
import { NotesTab } from './NotesTab';

const TABS = {
  contacts: ContactsTab,
  promises: PromisesTab,
  payments: PaymentsTab,
  visits: VisitsTab,
  photos: PhotosTab,
  agreements: AgreementsTab,
  notes: NotesTab,
};
type TabName = keyof typeof TABS;
const TAB_NAMES = Object.keys(TABS) as TabName[];

interface ClientTabsProps {
  client: Client;
  now: number;
  /** As the address gives it. The first tab stands in for one that does not exist. */
  tab?: string;
  onChange: (tab: TabName) => void;
}

export function ClientTabs({ client, now, tab, onChange }: ClientTabsProps): ReactElement {
  const { t } = useTranslation('clients');
  const { isWide } = useLayoutClass();
  const { width } = useWindowDimensions();
  const strip = useRef<ScrollView>(null);
  const [middles, setMiddles] = useState<Partial<Record<TabName, number>>>({});
  const [length, setLength] = useState(0);
  const current = TAB_NAMES.find(name => name === tab?.toLowerCase()) ?? 'contacts';
  const Tab: ComponentType<{ client: Client; now: number }> = TABS[current];

  // A browser counts a right-to-left strip's offset from its right edge.
  const origin = useDirection() === 'rtl' && Platform.OS === 'web' ? length : 0;
  const animated = !useReducedMotion();
  const middle = middles[current];
  useEffect(() => {
    if (middle)
      strip.current?.scrollTo({ x: middle - (origin ? origin - width / 2 : width / 2), animated });
  }, [middle, origin, width, animated]);

  const chips = TAB_NAMES.map(name => (
    <Chip
      key={name}
      role="tab"
      label={t(`tabs.${name}`)}
      isOn={name === current}
      onLayout={({ nativeEvent: { layout } }) =>
        setMiddles(known => ({ ...known, [name]: layout.x + layout.width / 2 }))
      }
      onPress={() => onChange(name)}
    />
  ));

  return (
    <View style={styles.tabs}>
      {isWide ? (
        <View role="tablist" style={styles.wrapped}>
          {chips}
        </View>
      ) : (
        <ScrollView
          ref={strip}
          horizontal
          role="tablist"
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.chips}
          onContentSizeChange={contentWidth => setLength(contentWidth)}
        >
          {chips}
        </ScrollView>
      )}
      <View role="tabpanel" style={styles.panel}>
        <Tab client={client} now={now} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1, gap: 10, marginTop: -6 },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  strip: { flexGrow: 0, marginHorizontal: -PAGE_MARGIN },
  chips: { gap: 8, paddingHorizontal: PAGE_MARGIN },
  panel: { flexGrow: 1, gap: 16 },
});
