import type { LimitName } from '@corkloom/core';
import type { LinkingOptions } from '@react-navigation/native';

export type Routes = {
  Projects: undefined;
  Project: { projectId: string; cardId?: string };
  WorkCard: { projectId: string; cardId: string };
  Today: undefined;
  Firms: undefined;
  Firm: { firmId: string };
  Client: { clientId: string; tab?: string };
  NotSaved: undefined;
  Settings: undefined;
  Upgrade: { limit?: LimitName } | undefined;
};

/** The sidebar's destinations. Every other screen is a detail page, pushed over one of these. */
export const TOP_PAGES: ReadonlySet<string> = new Set<keyof Routes>([
  'Projects',
  'Project',
  'Today',
  'Firms',
]);

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its route types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends Routes {}
  }
}

export const LINKING: LinkingOptions<Routes> = {
  prefixes: ['corkloom://'],
  config: {
    initialRouteName: 'Projects',
    screens: {
      Projects: 'projects',
      Project: 'projects/:projectId',
      WorkCard: 'projects/:projectId/cards/:cardId',
      Today: 'today',
      Firms: 'firms',
      Firm: 'firms/:firmId',
      Client: 'clients/:clientId',
      NotSaved: 'not-saved',
      Settings: 'settings',
      Upgrade: 'upgrade',
    },
  },
};
