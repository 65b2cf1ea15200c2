import {
  mdiAccountMultiple,
  mdiBellRing,
  mdiBookOpenVariant,
  mdiCog,
  mdiConnection,
  mdiFormatListChecks,
  mdiHistory,
  mdiMap,
  mdiMessageFlashOutline,
  mdiWeb,
} from '@mdi/js';

import { createLazyComponent } from '../../ui/createLazyComponent.js';

/** The sidebar lists this page only while a step is open. */
export const SETUP_PAGE = {
  path: 'setup',
  label: 'Set-up',
  icon: mdiFormatListChecks,
  Component: createLazyComponent(() => import('./setup/SetupPage.jsx'), 'SetupPage'),
};

export const ADMIN_PAGES = [
  {
    path: 'campuses',
    label: 'Campuses',
    icon: mdiMap,
    Component: createLazyComponent(() => import('./campuses/CampusRoutes.jsx'), 'CampusRoutes'),
  },
  {
    path: 'guides',
    label: 'Guides',
    icon: mdiBookOpenVariant,
    Component: createLazyComponent(() => import('./guides/GuideRoutes.jsx'), 'GuideRoutes'),
  },
  {
    path: 'preset-replies',
    label: 'Preset replies',
    icon: mdiMessageFlashOutline,
    Component: createLazyComponent(
      () => import('./presetReplies/PresetRepliesPage.jsx'),
      'PresetRepliesPage'
    ),
  },
  {
    path: 'staff',
    label: 'Staff',
    icon: mdiAccountMultiple,
    Component: createLazyComponent(() => import('./staff/StaffPage.jsx'), 'StaffPage'),
  },
  {
    path: 'paging',
    label: 'Paging',
    icon: mdiBellRing,
    Component: createLazyComponent(() => import('./paging/PagingPage.jsx'), 'PagingPage'),
  },
  {
    path: 'integrations',
    label: 'Integrations',
    icon: mdiConnection,
    Component: createLazyComponent(
      () => import('./integrations/IntegrationsPage.jsx'),
      'IntegrationsPage'
    ),
  },
  {
    path: 'public-pages',
    label: 'Public pages',
    icon: mdiWeb,
    Component: createLazyComponent(
      () => import('./publicPages/PublicPagesPage.jsx'),
      'PublicPagesPage'
    ),
  },
  {
    path: 'district',
    label: 'District settings',
    icon: mdiCog,
    Component: createLazyComponent(() => import('./district/DistrictPage.jsx'), 'DistrictPage'),
  },
  {
    path: 'audit-log',
    label: 'Audit log',
    icon: mdiHistory,
    Component: createLazyComponent(() => import('./audit/AuditLogPage.jsx'), 'AuditLogPage'),
  },
];
