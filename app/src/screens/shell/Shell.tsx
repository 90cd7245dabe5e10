import type { Route } from '@react-navigation/native';
import { useCallback, useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { ChoicesSender } from '../../account/ChoicesSender';
import { LimitWatcher } from '../../account/LimitWatcher';
import { EntitlementWatcher } from '../../billing/EntitlementWatcher';
import { RoomWatcher } from '../../billing/RoomWatcher';
import { usePanelFocus } from '../../hooks/usePanelFocus';
import { CLIPPED } from '../../theme/compositing';
import { TimerWatcher } from '../../canvas/cards/TimerWatcher';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { useDirection } from '../../i18n/direction';
import { ToggleMenuContext } from '../../navigation/menuContext';
import { useServices } from '../../services';
import { useAppSelector } from '../../store/hooks';
import { preferred } from '../../store/preferencesSlice';
import { SIDEBAR_WIDTH } from '../../theme/layout';
import { makeStyles } from '../../theme/theme';
import { Sidebar } from './Sidebar';

const LEAST_PAGE_SHOWN = 56;
const CLOSING_MS = 320;

/** The drawer behind the page on a phone, and the sidebar beside it on a wide screen. */
export function Shell({
  route,
  children,
}: PropsWithChildren<{ route?: Route<string> }>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { workspace, device } = useServices();
  const { hasSidebar } = useLayoutClass();
  const direction = useDirection();
  const width = Math.min(SIDEBAR_WIDTH, useWindowDimensions().width - LEAST_PAGE_SHOWN);
  const sidebarOpen = useAppSelector(state => state.preferences.sidebarOpen);
  const [drawer, setDrawer] = useState<'open' | 'dragged' | 'closing' | 'closed'>('closed');
  const isShown = hasSidebar ? sidebarOpen : drawer !== 'closed';

  const close = useCallback(() => setDrawer(now => (now === 'closed' ? now : 'closing')), []);
  const toggle = useCallback(() => {
    device.haptics.play('drop');
    if (hasSidebar) workspace.store.dispatch(preferred({ sidebarOpen: !sidebarOpen }));
    else setDrawer('open');
  }, [device, workspace, hasSidebar, sidebarOpen]);

  // Once the page covers the menu it is taken out, so that neither Tab nor a screen reader finds it.
  useEffect(() => {
    if (drawer !== 'closing') return undefined;
    const timer = setTimeout(() => setDrawer('closed'), CLOSING_MS);
    return () => clearTimeout(timer);
  }, [drawer]);

  const sidebar = <Sidebar route={route} onLeave={close} />;
  return (
    <ToggleMenuContext value={toggle}>
      <Drawer
        open={drawer === 'open'}
        onOpen={() => setDrawer('open')}
        onClose={close}
        onGestureStart={() => setDrawer(now => (now === 'open' ? now : 'dragged'))}
        // A sidebar stands in a row, which mirrors by itself.
        direction={hasSidebar ? 'ltr' : direction}
        drawerType={hasSidebar ? 'permanent' : 'back'}
        // The edge belongs to a project's own gestures, and on Android to the system's Back.
        swipeEnabled={drawer === 'open' || (Platform.OS === 'ios' && route?.name === 'Projects')}
        swipeEdgeWidth={40}
        style={styles.shell}
        drawerStyle={[styles.drawer, hasSidebar && !isShown ? styles.collapsed : { width }]}
        overlayAccessibilityLabel={t('close')}
        overlayStyle={styles.veil}
        renderDrawerContent={() => (
          <View style={[styles.menu, hasSidebar && isShown && styles.divided]}>
            {isShown &&
              (hasSidebar ? sidebar : <DrawerPanel onClose={close}>{sidebar}</DrawerPanel>)}
          </View>
        )}
      >
        <View
          role="main"
          {...(Platform.OS === 'web' && { inert: drawer === 'open' && !hasSidebar })}
          style={[styles.page, isShown && !hasSidebar && styles.pushedAside]}
        >
          {children}
        </View>
      </Drawer>
      <LimitWatcher />
      <TimerWatcher />
      <RoomWatcher />
      <EntitlementWatcher />
      <ChoicesSender />
    </ToggleMenuContext>
  );
}

function DrawerPanel({
  onClose,
  children,
}: PropsWithChildren<{ onClose: () => void }>): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      {...usePanelFocus(onClose)}
      role="dialog"
      aria-modal={Platform.OS === 'web'}
      aria-label={t('menu')}
      style={useStyles().menu}
    >
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  shell: { ...CLIPPED, backgroundColor: colors.drawer },
  drawer: { backgroundColor: colors.drawer },
  collapsed: { width: 0 },
  menu: { flex: 1 },
  divided: { borderEndWidth: 1, borderColor: colors.cardEdge },
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  pushedAside: { borderRadius: 44, boxShadow: shadows.menu },
  veil: { borderRadius: 44, backgroundColor: colors.veil },
}));
