import { useQuery } from '@tanstack/react-query';

import { useStaffUser } from '../../session/SessionGate.jsx';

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

function listSteps(progress) {
  return SETUP_STEPS.map((step) => ({ ...step, isDone: progress[step.key] }));
}

/** Returns the query of the set-up steps, each with `isDone`. It is disabled for a dispatcher. */
export function useSetupSteps() {
  const isAdmin = useStaffUser().role === 'admin';
  return useQuery({ queryKey: ['/staff/setup'], enabled: isAdmin, select: listSteps });
}

export function useOpenStepCount() {
  return useSetupSteps().data?.filter(({ isDone }) => !isDone).length ?? 0;
}
