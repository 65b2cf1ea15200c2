import { mdiCheckCircle, mdiChevronRight, mdiCircleOutline } from '@mdi/js';
import {
  LinearProgress,
  List,
  ListItem,
  ListItemButton,
  ListItemText,
  Typography,
} from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import { Link } from 'react-router';

import { SETUP_STEPS } from './setupSteps.js';
import { Icon } from '../components/icons/Icon.jsx';
import { Section } from '../components/layout/Section.jsx';
import { useStaffUser } from '../session/SessionGate.jsx';

const LIST_STYLE = {
  display: 'grid',
  gridTemplateColumns: 'repeat(auto-fill, minmax(min(100%, 320px), 1fr))',
  mx: -1,
};

function SetupStep({ step: { title, description, path }, isDone }) {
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

/** Renders nothing for a dispatcher, or once every step is done. */
export function SetupChecklist() {
  const isAdmin = useStaffUser().role === 'admin';
  const progress = useQuery({ queryKey: ['/staff/setup'], enabled: isAdmin }).data;
  const doneCount = SETUP_STEPS.filter(({ key }) => progress?.[key]).length;

  if (!isAdmin || !progress || doneCount === SETUP_STEPS.length) {
    return null;
  }
  return (
    <Section
      title="Set up your district"
      actions={
        <Typography variant="body2" color="textSecondary">
          {doneCount} of {SETUP_STEPS.length} done
        </Typography>
      }>
      <LinearProgress
        variant="determinate"
        color="success"
        aria-label="Setup progress"
        value={(100 * doneCount) / SETUP_STEPS.length}
        sx={{ height: 8, borderRadius: 1, bgcolor: 'divider' }}
      />
      <List disablePadding sx={LIST_STYLE}>
        {SETUP_STEPS.map((step) => (
          <SetupStep key={step.key} step={step} isDone={progress[step.key]} />
        ))}
      </List>
    </Section>
  );
}
