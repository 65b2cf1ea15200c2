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

import { Icon } from '../components/icons/Icon.jsx';
import { Section } from '../components/layout/Section.jsx';
import { useStaffUser } from '../session/SessionGate.jsx';

/** Each `key` is a field of `GET /staff/setup`. */
const SETUP_STEPS = [
  {
    key: 'hasDistrictSettings',
    title: 'Enter the district’s settings',
    description: 'Name, time zone, office hours and duty mailbox',
    path: '/district',
  },
  {
    key: 'hasTestMail',
    title: 'Send a test email',
    description: 'Check that the duty mailbox gets it',
    path: '/district',
  },
  {
    key: 'hasCampus',
    title: 'Add a campus',
    description: 'With its police number',
    path: '/campuses',
  },
  {
    key: 'hasMapPoints',
    title: 'Import a campus map',
    description: 'Buildings, emergency phones and AEDs',
    path: '/campuses',
  },
  {
    key: 'hasPublishedGuide',
    title: 'Publish a safety guide',
    description: 'Starter guides are ready for your review',
    path: '/guides',
  },
  {
    key: 'hasSecondStaffUser',
    title: 'Invite a colleague',
    description: 'So that you are not the only one who can send an alert',
    path: '/staff',
  },
  {
    key: 'hasTestPage',
    title: 'Send a test page',
    description: 'Choose who is paged when nobody answers an alarm',
    path: '/paging',
  },
  {
    key: 'hasTestAlert',
    title: 'Send a test alert',
    description: 'Enroll a phone first: only test phones get it',
    path: '/alerts/test-phones',
  },
];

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
