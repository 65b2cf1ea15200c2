import { createBrowserRouter, Outlet } from 'react-router';

import { ACCOUNT_PAGES } from './account/pages.js';
import { ADMIN_PAGES } from './admin/pages.js';
import { AlarmProvider } from './alarm/AlarmProvider.jsx';
import { DISPATCHER_ROUTES } from './dispatcherRoutes.js';
import { SocketProvider } from './live/SocketProvider.jsx';
import { SessionGate, useStaffUser } from './session/SessionGate.jsx';
import { NotFoundPage, RenderErrorPage } from './shell/ErrorPages.jsx';
import { LazyOutlet } from './shell/LazyOutlet.jsx';
import { Shell } from './shell/Shell.jsx';

function SignedInLayout() {
  return (
    <SessionGate>
      <SocketProvider>
        <AlarmProvider>
          <Shell />
        </AlarmProvider>
      </SocketProvider>
    </SessionGate>
  );
}

function AdminLayout() {
  return useStaffUser().role === 'admin' ? <Outlet /> : <NotFoundPage />;
}

function createRoutes(pages) {
  return pages.map(({ path, Component }) => ({ path: `${path}/*`, Component }));
}

// This error boundary is inside the shell, so that the alarm outlives a page that fails to render.
const signedInPagesRoute = {
  ErrorBoundary: RenderErrorPage,
  children: [
    ...DISPATCHER_ROUTES,
    { Component: AdminLayout, children: createRoutes(ADMIN_PAGES) },
    { path: '*', Component: NotFoundPage },
  ],
};

export const router = createBrowserRouter(
  [
    {
      Component: LazyOutlet,
      ErrorBoundary: RenderErrorPage,
      children: [
        ...createRoutes(ACCOUNT_PAGES),
        { Component: SignedInLayout, children: [signedInPagesRoute] },
      ],
    },
  ],
  { basename: '/console' }
);
