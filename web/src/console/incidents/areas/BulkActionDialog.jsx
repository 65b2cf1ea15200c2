import { Alert, Typography } from '@mui/material';
import { BULK_ACTION_MAX_COUNT, getBulkExclusion } from '@quadlight/common/bulkActions.js';
import { formatCount } from '@quadlight/common/text.js';
import * as z from 'zod';

import { FormDialog } from '../../components/dialogs/FormDialog.jsx';
import { useToast } from '../../components/status/Toast.jsx';
import { ResolutionFields, resolutionSchema } from '../../helpRequests/ResolveDialog.jsx';
import { useIncidentAction } from '../incidentQueries.js';

const ACTIONS = {
  acknowledge: {
    verb: 'Acknowledge',
    pastVerb: 'Acknowledged',
    effect: 'Their alarms stop, and each phone says that a dispatcher has seen its request.',
    schema: z.object({}),
  },
  resolve: {
    verb: 'Resolve',
    pastVerb: 'Resolved',
    effect:
      'They leave the queue, their phones stop sharing their location, and officers’ links end.',
    schema: resolutionSchema,
  },
};

const EXCLUSION_LABELS = {
  hurt: 'marked hurt',
  unread: 'with an unread text',
  changed: 'changed meanwhile',
};

/** Returns, for example, "Left out: 1 marked hurt, 2 with an unread text.", or ''. */
function describeExclusions(reasons) {
  const phrases = Object.entries(EXCLUSION_LABELS)
    .map(([reason, label]) => [reasons.filter((other) => other === reason).length, label])
    .filter(([count]) => count > 0)
    .map(([count, label]) => `${count.toLocaleString()} ${label}`);
  return phrases.length > 0 ? `Left out: ${phrases.join(', ')}.` : '';
}

/** Acts on `helpRequests` as they were when the dialog opened. */
export function BulkActionDialog({ action, areaId, placeName, helpRequests, onClose }) {
  const { verb, pastVerb, effect, schema } = ACTIONS[action];
  const mutation = useIncidentAction('bulk-actions');
  const showToast = useToast();
  const knownReasons = helpRequests.flatMap((helpRequest) => getBulkExclusion(helpRequest) ?? []);
  const targets = helpRequests
    .filter((helpRequest) => !getBulkExclusion(helpRequest))
    .slice(0, BULK_ACTION_MAX_COUNT)
    .map(({ id, revision }) => ({ id, revision }));

  async function applyAction(values) {
    const { changedCount, exclusions } = await mutation.mutateAsync({
      ...values,
      action,
      areaId,
      helpRequests: targets,
    });
    const reasons = [...knownReasons, ...exclusions.map(({ reason }) => reason)];
    showToast(
      `${pastVerb} ${formatCount(changedCount, 'request')}. ${describeExclusions(reasons)}`
    );
  }

  return (
    <FormDialog
      title={`${verb} requests: ${placeName}`}
      submitLabel={`${verb} ${formatCount(targets.length, 'request')}`}
      isSubmitDisabled={targets.length === 0}
      schema={schema}
      defaultValues={{ outcome: '', note: '' }}
      onSubmit={applyAction}
      onClose={onClose}>
      <Typography>{effect} Any request that changes meanwhile is left out.</Typography>
      {knownReasons.length > 0 && (
        <Alert severity="warning">{describeExclusions(knownReasons)} Open each of those.</Alert>
      )}
      {action === 'resolve' && <ResolutionFields />}
    </FormDialog>
  );
}
