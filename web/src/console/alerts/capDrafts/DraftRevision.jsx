import { Alert, AlertTitle, Box, Button, Stack } from '@mui/material';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { DRAFT_TITLES } from './CapDraftRow.jsx';
import { useCampusName } from '../../api/directory.js';
import { UserText } from '../../components/text/UserText.jsx';
import { describeAudience } from '../alertLabels.js';
import { createTextValues, isSameText } from '../text/textValues.js';

const NOTICE_STYLE = { position: 'sticky', bottom: 8, zIndex: 2, boxShadow: 4 };

/**
 * Goes inside the form of a `draft`, whose prefilled fields are `initialValues`. When a newer draft
 * replaces it, the fields that the dispatcher has not edited take the new values, the edited ones
 * stay, and a notice shows the new text.
 */
export function DraftRevision({ draft, initialValues }) {
  const { getValues, setValue } = useFormContext();
  const [title, body, translations] = useWatch({ name: ['title', 'body', 'translations'] });
  const getCampusName = useCampusName();
  const [reviewedDraftId, setReviewedDraftId] = useState(draft.id);
  const previousValuesRef = useRef(initialValues);

  const updateUneditedFields = useEffectEvent(() => {
    for (const [name, value] of Object.entries(initialValues)) {
      const previousValue = previousValuesRef.current[name];
      if (!isEqual(value, previousValue) && isEqual(getValues(name), previousValue)) {
        setValue(name, value);
      }
    }
    previousValuesRef.current = initialValues;
  });
  useEffect(() => updateUneditedFields(), [draft.id]);

  function closeNotice() {
    setReviewedDraftId(draft.id);
  }

  function replaceText() {
    Object.entries(createTextValues(initialValues)).forEach(([name, value]) =>
      setValue(name, value)
    );
    closeNotice();
  }

  if (reviewedDraftId === draft.id) {
    return null;
  }
  const isEdited = !isSameText({ title, body, translations }, initialValues);
  const canReplaceText = isEdited && isSameText(initialValues, draft);
  return (
    <Alert severity="warning" sx={NOTICE_STYLE} slotProps={{ message: { sx: { flexGrow: 1 } } }}>
      <AlertTitle>
        The sender has changed this message.{isEdited && ' Your edits are kept.'}
      </AlertTitle>
      <Box
        role="region"
        aria-label="New text"
        tabIndex={0}
        sx={{ maxHeight: 84, overflowY: 'auto' }}>
        <UserText variant="subtitle2">
          {`${DRAFT_TITLES[draft.kind]} · ${describeAudience(draft, getCampusName)} · ${draft.title}`}
        </UserText>
        <UserText variant="body2">{draft.body}</UserText>
      </Box>
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1, mt: 1 }}>
        {canReplaceText && (
          <Button size="small" variant="outlined" color="inherit" onClick={replaceText}>
            Use the new text
          </Button>
        )}
        <Button size="small" variant="outlined" color="inherit" onClick={closeNotice}>
          {canReplaceText ? 'Keep my text' : 'Got it'}
        </Button>
      </Stack>
    </Alert>
  );
}
