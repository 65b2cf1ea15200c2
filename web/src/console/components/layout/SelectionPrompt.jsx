import { Card } from '@mui/material';

import { EmptyState } from '../status/EmptyState.jsx';

/** Fills the second column of a SplitView that has no selection. */
export function SelectionPrompt(emptyStateProps) {
  return (
    <Card sx={{ display: { xs: 'none', lg: 'grid' }, placeItems: 'center' }}>
      <EmptyState {...emptyStateProps} />
    </Card>
  );
}
