import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';

import { GuideForm } from './GuideForm.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { NotFoundPage } from '../../shell/ErrorPages.jsx';

const NEW_GUIDE = { title: '', bodyMarkdown: '', translations: {}, isPublished: false };

export function GuidePage() {
  const { guideId } = useParams();
  const guidesQuery = useQuery({ queryKey: ['/staff/guides'] });
  const guide = guideId ? guidesQuery.data?.find(({ id }) => id === guideId) : NEW_GUIDE;

  if (guidesQuery.data && !guide) {
    return <NotFoundPage />;
  }
  return (
    <Page title={guideId ? 'Edit guide' : 'New guide'} backTo="/guides">
      <QueryResult query={guidesQuery}>
        {() => <GuideForm key={guideId} guide={guide} />}
      </QueryResult>
    </Page>
  );
}
