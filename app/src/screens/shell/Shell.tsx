import type { Route } from '@react-navigation/native';
import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { LimitWatcher } from '../../account/LimitWatcher';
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

/** The drawer behind the page on a phone, and the sidebar beside it on a wide screen. */
export function Shell({
  route,
  children,
}: PropsWithChildren<{ route?: Route<string> }>): ReactElement {
  const styles = useStyles();
  const { workspace, device } = useServices();
  const { hasSidebar } = useLayoutClass();
  const width = Math.min(SIDEBAR_WIDTH, useWindowDimensions().width - LEAST_PAGE_SHOWN);
  const sidebarOpen = useAppSelector(state => state.preferences.sidebarOpen);
  const [drawer, setDrawer] = useState<'open' | 'closing' | 'closed'>('closed');
  const isShown = hasSidebar ? sidebarOpen : drawer !== 'closed';

  const close = useCallback(() => setDrawer(now => (now === 'open' ? 'closing' : now)), []);
  const toggle = useCallback(() => {
    device.haptics.play('drop');
    if (hasSidebar) workspace.store.dispatch(preferred({ sidebarOpen: !sidebarOpen }));
    else setDrawer('open');
  }, [device, workspace, hasSidebar, sidebarOpen]);

  return (
    <ToggleMenuContext value={toggle}>
      <Drawer
        open={drawer === 'open'}
        onOpen={() => setDrawer('open')}
        onClose={close}
        onGestureStart={() => setDrawer(now => (now === 'closed' ? 'closing' : now))}
        onTransitionEnd={isClosing => isClosing && setDrawer('closed')}
        direction={useDirection()}
        drawerType={hasSidebar ? 'permanent' : 'back'}
        // The edge belongs to a project's own gestures, and on Android to the system's Back.
        swipeEnabled={drawer === 'open' || (Platform.OS === 'ios' && route?.name === 'Projects')}
        swipeEdgeWidth={40}
        style={styles.shell}
        drawerStyle={[styles.drawer, hasSidebar && !isShown ? styles.collapsed : { width }]}
        overlayStyle={styles.veil}
        renderDrawerContent={() => (
          <View style={[styles.menu, hasSidebar && styles.divided, !isShown && styles.hidden]}>
            <Sidebar route={route} onLeave={close} />
          </View>
        )}
      >
        <View role="main" style={[styles.page, isShown && !hasSidebar && styles.pushedAside]}>
          {children}
        </View>
      </Drawer>
      <LimitWatcher />
    </ToggleMenuContext>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  shell: { overflow: 'hidden', backgroundColor: colors.drawer },
  drawer: { backgroundColor: colors.drawer },
  collapsed: { width: 0 },
  menu: { flex: 1 },
  divided: { borderEndWidth: 1, borderColor: colors.cardEdge },
  hidden: { display: 'none' },
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  pushedAside: { borderRadius: 44, boxShadow: shadows.menu },
  veil: { borderRadius: 44, backgroundColor: colors.veil },
}));
