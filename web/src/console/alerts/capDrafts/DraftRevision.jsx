import { Alert, AlertTitle, Box, Button, Stack } from '@mui/material';
import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { DRAFT_TITLES } from './CapDraftRow.jsx';
import { useCampusName } from '../../api/directory.js';
import { setFormValues } from '../../components/forms/setFormValues.js';
import { UserText } from '../../components/text/UserText.jsx';
import { describeAudience } from '../alertLabels.js';
import { isSameText } from '../text/textValues.js';

const NOTICE_STYLE = { position: 'sticky', bottom: 8, zIndex: 2, boxShadow: 4 };
const SETTING_NAMES = ['severity', 'campusIds', 'expiry'];

/** The notice appears over the bottom of the form, where it could cover the field being typed in. */
function revealFocusedField(noticeElement) {
  if (noticeElement && document.activeElement.matches('input, textarea')) {
    document.activeElement.scrollIntoView({ block: 'center' });
  }
}

/** Leaves the placeholder values, which hold the building that the dispatcher chose. */
function setText(form, { title, body, translations, translatedFrom }) {
  setFormValues(form, { title, body, translations, translatedFrom });
}

/**
 * Goes inside the form of a `draft`, whose prefilled fields are `initialValues`. When a newer draft
 * replaces it, the fields that the dispatcher has not edited take the new values, the edited ones
 * stay, and a notice shows the new text.
 */
export function DraftRevision({ draft, initialValues }) {
  const form = useFormContext();
  const [title, body, translations] = useWatch({ name: ['title', 'body', 'translations'] });
  const getCampusName = useCampusName();
  const [reviewedDraftId, setReviewedDraftId] = useState(draft.id);
  const previousValuesRef = useRef(initialValues);

  const updateUneditedFields = useEffectEvent(() => {
    const previousValues = previousValuesRef.current;
    // The text changes as a whole, so that a new title never heads an edited message.
    if (
      isSameText(form.getValues(), previousValues) &&
      !isSameText(initialValues, previousValues)
    ) {
      setText(form, initialValues);
    }
    for (const name of SETTING_NAMES.filter((settingName) => settingName in initialValues)) {
      if (isEqual(form.getValues(name), previousValues[name])) {
        form.setValue(name, initialValues[name]);
      }
    }
    previousValuesRef.current = initialValues;
  });
  useEffect(() => updateUneditedFields(), [draft.id]);

  function closeNotice() {
    setReviewedDraftId(draft.id);
  }

  function replaceText() {
    setText(form, initialValues);
    closeNotice();
  }

  if (reviewedDraftId === draft.id) {
    return null;
  }
  const isEdited = !isSameText({ title, body, translations }, initialValues);
  const canReplaceText = isEdited && isSameText(initialValues, draft);
  return (
    <Alert
      ref={revealFocusedField}
      severity="warning"
      sx={NOTICE_STYLE}
      slotProps={{ message: { sx: { flexGrow: 1 } } }}>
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
