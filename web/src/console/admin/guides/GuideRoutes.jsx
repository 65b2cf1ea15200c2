import { Route, Routes } from 'react-router';

import { GuideListPage } from './GuideListPage.jsx';
import { GuidePage } from './GuidePage.jsx';

export function GuideRoutes() {
  return (
    <Routes>
      <Route index element={<GuideListPage />} />
      <Route path="new" element={<GuidePage />} />
      <Route path=":guideId" element={<GuidePage />} />
    </Routes>
  );
}
