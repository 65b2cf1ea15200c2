import { mdiCheckCircle, mdiChevronRight, mdiCircleOutline } from '@mdi/js';
import {
  LinearProgress,
  List,
  ListItem,
  ListItemButton,
  ListItemText,
  Typography,
} from '@mui/material';
import { Link } from 'react-router';

import { useSetupSteps } from './useSetupSteps.js';
import { Icon } from '../../components/icons/Icon.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';

const LIST_STYLE = {
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fill, minmax(min(100%, 320px), 1fr))',
  mx: -1,
};

function SetupStep({ step: { title, description, path, isDone } }) {
  return (
    <ListItem disablePadding>
      <ListItemButton
        component={Link}
        to={path}
        sx={{ gap: 1.5, minHeight: 44, px: 1, py: 0, borderRadius: 3 }}>
        <Icon
          path={isDone ? mdiCheckCircle : mdiCircleOutline}
          color={isDone ? 'success' : 'action'}
          titleAccess={isDone ? 'Done' : 'To do'}
        />
        <ListItemText
          primary={title}
          secondary={isDone ? null : description}
          slotProps={{ primary: isDone ? { color: 'textSecondary' } : { variant: 'subtitle1' } }}
        />
        {!isDone && <Icon path={mdiChevronRight} color="action" />}
      </ListItemButton>
    </ListItem>
  );
}

function SetupChecklist({ steps }) {
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  return (
    <Section
      title="Set up your district"
      actions={
        <Typography variant="body2" color="textSecondary">
          {doneCount} of {steps.length} done
        </Typography>
      }>
      <LinearProgress
        variant="determinate"
        color="success"
        aria-label="Setup progress"
        value={(100 * doneCount) / steps.length}
        sx={{ height: 8, borderRadius: 1, bgcolor: 'divider' }}
      />
      <List disablePadding sx={LIST_STYLE}>
        {steps.map((step) => (
          <SetupStep key={step.key} step={step} />
        ))}
      </List>
    </Section>
  );
}

export function SetupPage() {
  const query = useSetupSteps();
  return (
    <Page title="Set-up">
      <QueryResult query={query}>{(steps) => <SetupChecklist steps={steps} />}</QueryResult>
    </Page>
  );
}
