import { createBrowserRouter, Outlet } from 'react-router';

import { SocketProvider } from './live/SocketProvider.jsx';
import { ACCOUNT_PAGES, ADMIN_PAGES } from './pages.js';
import { SessionGate, useStaffUser } from './session/SessionGate.jsx';
import { NotFoundPage, RenderErrorPage } from './shell/ErrorPages.jsx';
import { Shell } from './shell/Shell.jsx';

function SignedInLayout() {
  return (
    <SessionGate>
      <SocketProvider>
        <Shell />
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
    { Component: AdminLayout, children: createRoutes(ADMIN_PAGES) },
    { path: '*', Component: NotFoundPage },
  ],
};

export const router = createBrowserRouter(
  [
    {
      ErrorBoundary: RenderErrorPage,
      children: [
        ...createRoutes(ACCOUNT_PAGES),
        { Component: SignedInLayout, children: [signedInPagesRoute] },
      ],
    },
  ],
  { basename: '/console' }
);
