import { nameSchema } from '@quadlight/common/schemas/fields.js';
import { useStore } from 'jotai';
import { useEffect } from 'react';
import * as z from 'zod';

import { invitationDraftAtom, walkerNameAtom } from '../../state/atoms/walks.js';
import { walkPhaseAtom } from '../../state/selectors/walks.js';
import { useSchemaForm } from '../ui/form/useSchemaForm.js';
import { EMPTY_RECIPIENT_ENTRY, recipientEntrySchema } from '../ui/recipients/entrySchemas.js';

const invitationSchema = z.object({ recipient: recipientEntrySchema, walkerName: nameSchema });

/** The form keeps what was typed when the walker leaves it without inviting anyone. */
export function useInvitationForm() {
  const store = useStore();
  const emptyValues = { recipient: EMPTY_RECIPIENT_ENTRY, walkerName: store.get(walkerNameAtom) };
  const form = useSchemaForm(invitationSchema, {
    defaultValues: store.get(invitationDraftAtom) ?? emptyValues,
  });
  const { getValues } = form;

  useEffect(() => {
    return () => {
      store.set(invitationDraftAtom, store.get(walkPhaseAtom) === 'setup' ? getValues() : null);
    };
  }, [getValues, store]);

  return form;
}
