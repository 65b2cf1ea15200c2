import { mdiDelete } from '@mdi/js';
import { Button, FormControlLabel, Switch, Typography } from '@mui/material';
import { guideSchema } from '@quadlight/common/schemas/directory.js';
import { useController } from 'react-hook-form';
import { useNavigate } from 'react-router';
import * as z from 'zod';

import { GuideTextFields } from './GuideTextFields.jsx';
import { DeleteDialog } from '../../components/dialogs/DeleteDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { useSaveRecord } from '../../components/forms/useSaveRecord.js';
import { useSchemaForm } from '../../components/forms/useSchemaForm.js';
import { Icon } from '../../components/icons/Icon.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { PageForm } from '../components/PageForm.jsx';

function omitBlankTranslation(values) {
  const isBlank = Object.values(values.translations.es).every((text) => text.trim() === '');
  return isBlank ? { ...values, translations: {} } : values;
}

const formSchema = z.preprocess(omitBlankTranslation, guideSchema);

function PublishSwitch() {
  const { value, onChange } = useController({ name: 'isPublished' }).field;
  return (
    <FormControlLabel
      label="Published"
      control={<Switch checked={value} onChange={onChange} />}
      sx={{ m: 0 }}
    />
  );
}

export function GuideForm({ guide: { id, title, bodyMarkdown, translations, isPublished } }) {
  const navigate = useNavigate();
  const [dialog, openDialog] = useDialog();
  const form = useSchemaForm(formSchema, {
    title,
    bodyMarkdown,
    isPublished,
    translations: { es: { title: '', bodyMarkdown: '' }, ...translations },
  });
  const { dirtyFields } = form.formState;
  const isTranslationStale =
    translations.es && (dirtyFields.title || dirtyFields.bodyMarkdown) && !dirtyFields.translations;
  const saveGuide = useSaveRecord({
    path: '/staff/guides',
    recordId: id,
    refreshPaths: ['/staff/guides'],
    successMessage: 'Guide saved',
  });
  const returnToList = () => navigate('/guides', { replace: true });

  function confirmDeletion() {
    openDialog(DeleteDialog, {
      title: `Delete ${title}?`,
      children: 'Its English and Spanish text are deleted for good. To keep them, unpublish it.',
      path: `/staff/guides/${id}`,
      refreshPaths: ['/staff/guides'],
      successMessage: 'Guide deleted',
      onDeleted: returnToList,
    });
  }

  return (
    <>
      <PageForm
        form={form}
        onSubmit={(values) => saveGuide(values).then(returnToList)}
        actions={<PublishSwitch />}
        warning={
          isTranslationStale && 'You changed the English. Check that the Spanish still matches.'
        }>
        <Section title="English">
          <GuideTextFields language="en" />
        </Section>
        <Section title="Spanish (optional)">
          <Typography variant="body2" color="textSecondary">
            Without it, phones set to Spanish show the English. The Spanish of the starter guides is
            model-written: have a fluent speaker check it.
          </Typography>
          <GuideTextFields language="es" />
        </Section>
        {id && (
          <Button
            color="error"
            startIcon={<Icon path={mdiDelete} />}
            onClick={confirmDeletion}
            sx={{ alignSelf: 'flex-start' }}>
            Delete guide
          </Button>
        )}
      </PageForm>
      {dialog}
    </>
  );
}
