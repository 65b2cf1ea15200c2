import { createLazyComponent } from '../../ui/createLazyComponent.js';

export const ACCOUNT_PAGES = [
  {
    path: 'forgot-password',
    Component: createLazyComponent(() => import('./ForgotPasswordPage.jsx'), 'ForgotPasswordPage'),
  },
  {
    path: 'account-setup',
    Component: createLazyComponent(() => import('./AccountSetupPage.jsx'), 'AccountSetupPage'),
  },
];
