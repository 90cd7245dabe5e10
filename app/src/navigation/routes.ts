import type { LimitName } from '@corkloom/core';
import type { LinkingOptions } from '@react-navigation/native';

export type Routes = {
  Projects: undefined;
  Project: { projectId: string };
  NotSaved: undefined;
  Settings: undefined;
  Upgrade: { limit?: LimitName } | undefined;
};

/** The sidebar's destinations. Every other screen is a detail page, pushed over one of these. */
export const TOP_PAGES: ReadonlySet<string> = new Set<keyof Routes>(['Projects', 'Project']);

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
      NotSaved: 'not-saved',
      Settings: 'settings',
      Upgrade: 'upgrade',
    },
  },
};
