import { mdiDelete, mdiPencil, mdiRepeat, mdiTimerOutline } from '@mdi/js';
import { Typography } from '@mui/material';
import { MAX_STEP_COUNT, MAX_STEP_DELAY_S } from '@quadlight/common/schemas/escalation.js';
import { formatCount } from '@quadlight/common/text.js';

import { StepDialog } from './StepDialog.jsx';
import { PAGING_PATHS, STEPS_PATH } from './pagingPaths.js';
import { sendRequest } from '../../../ui/request.js';
import { useApiMutation } from '../../api/useApiMutation.js';
import { AddButton } from '../../components/buttons/AddButton.jsx';
import { IconAction } from '../../components/buttons/IconAction.jsx';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { ListRow, RowList } from '../../components/lists/ListRow.jsx';

const DEFAULT_STEP_INTERVAL_S = 60;

function describeDelay(delayS) {
  if (delayS === 0) {
    return 'At once';
  }
  return `After ${delayS % 60 ? formatCount(delayS, 'second') : formatCount(delayS / 60, 'minute')}`;
}

function createNextStep(steps) {
  const delayS = steps.length === 0 ? 0 : steps.at(-1).delayS + DEFAULT_STEP_INTERVAL_S;
  return { delayS: Math.min(delayS, MAX_STEP_DELAY_S), addresses: [], dutyDeviceIds: [] };
}

function StepRow({ step, name, dutyDevices, isLast, onEdit, onDelete }) {
  const labels = dutyDevices
    .filter(({ id }) => step.dutyDeviceIds.includes(id))
    .map(({ label, problem }) => (problem ? `${label} (cannot be reached)` : label));
  return (
    <ListRow
      icon={isLast ? mdiRepeat : mdiTimerOutline}
      title={`${describeDelay(step.delayS)}${isLast ? ', then every 2 minutes' : ''}`}
      subtitle={[...labels, ...step.addresses].join(', ')}
      actions={
        <>
          <IconAction icon={mdiPencil} label="Edit" subject={name} onClick={onEdit} />
          <IconAction icon={mdiDelete} label="Delete" subject={name} onClick={onDelete} />
        </>
      }
    />
  );
}

/** `dutyDevices` are the enrolled ones. */
export function StepsSection({ steps, dutyDevices }) {
  const [dialog, openDialog] = useDialog();
  const mutation = useApiMutation((body) => sendRequest(STEPS_PATH, { method: 'PUT', body }), {
    refreshPaths: PAGING_PATHS,
    successMessage: 'Steps saved',
  });

  function replaceStep(step, newSteps) {
    const otherSteps = steps.filter((otherStep) => otherStep !== step);
    return mutation.mutateAsync({ steps: [...otherSteps, ...newSteps], expected: { steps } });
  }

  function openStepDialog(title, step) {
    const onSubmit = (editedStep) => replaceStep(step, [editedStep]);
    openDialog(StepDialog, { title, step, dutyDevices, onSubmit });
  }

  function confirmDeletion(step) {
    openDialog(ConfirmDialog, {
      title: 'Delete this step?',
      confirmLabel: 'Delete',
      isDestructive: true,
      children: 'Its phones and addresses will no longer be paged at this time.',
      onConfirm: () => replaceStep(step, []),
    });
  }

  return (
    <Section
      title="Escalation steps"
      actions={
        <AddButton
          variant="outlined"
          disabled={steps.length >= MAX_STEP_COUNT}
          onClick={() => openStepDialog('Add a step', createNextStep(steps))}>
          Add a step
        </AddButton>
      }>
      <Typography variant="body2" color="textSecondary">
        {steps.length === 0
          ? 'No steps yet. The duty mailbox gets an email after 30 seconds, then every 2 minutes.'
          : 'Each step counts from the alarm. The duty mailbox also gets an email after 30 seconds.'}
      </Typography>
      {steps.length > 0 && (
        <RowList label="Steps">
          {steps.map((step, index) => (
            <StepRow
              key={index}
              step={step}
              name={`step ${index + 1}`}
              dutyDevices={dutyDevices}
              isLast={index === steps.length - 1}
              onEdit={() => openStepDialog('Edit the step', step)}
              onDelete={() => confirmDeletion(step)}
            />
          ))}
        </RowList>
      )}
      {dialog}
    </Section>
  );
}
