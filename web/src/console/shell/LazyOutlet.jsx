import { Suspense } from 'react';
import { Outlet } from 'react-router';

import { LoadingState } from '../components/status/LoadingState.jsx';

export function LazyOutlet() {
  return (
    <Suspense fallback={<LoadingState />}>
      <Outlet />
    </Suspense>
  );
}
