import { Route, Routes } from 'react-router';

import { CampusListPage } from './CampusListPage.jsx';
import { CampusPage } from './CampusPage.jsx';

export function CampusRoutes() {
  return (
    <Routes>
      <Route index element={<CampusListPage />} />
      <Route path=":campusId/:tabPath?/*" element={<CampusPage />} />
    </Routes>
  );
}
