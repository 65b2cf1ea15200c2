import { tipContentSchema } from '@quadlight/common/schemas/tips.js';
import { useStore } from 'jotai';

import { tipDraftAtom } from '../../state/tips/atoms.js';
import { updateTipDraft } from '../../state/tips/draft.js';
import { useAutosave } from '../ui/form/useAutosave.js';
import { useSchemaForm } from '../ui/form/useSchemaForm.js';

/** Returns a form that starts from the stored draft and writes each change back to it. */
export function useTipForm() {
  const store = useStore();
  const { category, description, anonymous } = store.get(tipDraftAtom);
  const defaultValues = { category, description, anonymous };
  const form = useSchemaForm(tipContentSchema, { defaultValues });
  useAutosave(form, updateTipDraft);

  return form;
}
