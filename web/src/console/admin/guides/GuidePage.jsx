import { mdiDelete } from '@mdi/js';
import { Button, FormControlLabel, Stack, Switch, Typography } from '@mui/material';
import { GUIDE_BODY_MAX_LENGTH } from '@quadlight/common/limits.js';
import { guideSchema } from '@quadlight/common/schemas/directory.js';
import { useQuery } from '@tanstack/react-query';
import { useController, useWatch } from 'react-hook-form';
import { useNavigate, useParams } from 'react-router';
import * as z from 'zod';

import { GuidePreview } from './GuidePreview.jsx';
import { DeleteDialog } from '../../components/dialogs/DeleteDialog.jsx';
import { useDialog } from '../../components/dialogs/useDialog.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { useSaveRecord } from '../../components/forms/useSaveRecord.js';
import { useSchemaForm } from '../../components/forms/useSchemaForm.js';
import { Icon } from '../../components/icons/Icon.jsx';
import { Columns } from '../../components/layout/Columns.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { Section } from '../../components/layout/Section.jsx';
import { QueryResult } from '../../components/status/QueryResult.jsx';
import { NotFoundPage } from '../../shell/ErrorPages.jsx';
import { PageForm } from '../components/PageForm.jsx';

const FIELDS_BY_LANGUAGE = {
  en: { prefix: '', languageName: 'English' },
  es: { prefix: 'translations.es.', languageName: 'Spanish' },
};

const NEW_GUIDE = { title: '', bodyMarkdown: '', translations: {}, isPublished: false };

function GuideTextFields({ language }) {
  const { prefix, languageName } = FIELDS_BY_LANGUAGE[language];
  const [title, bodyMarkdown] = useWatch({ name: [`${prefix}title`, `${prefix}bodyMarkdown`] });
  const slotProps = { htmlInput: { lang: language } };

  return (
    <Columns firstWidth="1.4fr">
      <Stack spacing={2}>
        <FormTextField
          name={`${prefix}title`}
          label={`${languageName} title`}
          slotProps={slotProps}
        />
        <FormTextField
          name={`${prefix}bodyMarkdown`}
          label={`${languageName} text`}
          multiline
          minRows={8}
          maxLength={GUIDE_BODY_MAX_LENGTH}
          helperText="Markdown: ## heading, - list, **bold**, [link](https://…)"
          slotProps={slotProps}
        />
      </Stack>
      <GuidePreview
        label={`${languageName} preview`}
        language={language}
        title={title}
        bodyMarkdown={bodyMarkdown}
      />
    </Columns>
  );
}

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

function getFormValues({ title, bodyMarkdown, translations, isPublished }) {
  return {
    title,
    bodyMarkdown,
    isPublished,
    translations: { es: { title: '', bodyMarkdown: '' }, ...translations },
  };
}

function GuideForm({ guide }) {
  const { id, title, translations } = guide;
  const navigate = useNavigate();
  const [dialog, openDialog] = useDialog();
  const form = useSchemaForm(formSchema, getFormValues(guide));
  const { dirtyFields } = form.formState;
  const isTranslationStale =
    translations.es && (dirtyFields.title || dirtyFields.bodyMarkdown) && !dirtyFields.translations;
  const saveGuide = useSaveRecord({
    path: '/staff/guides',
    record: guide,
    refreshPaths: ['/staff/guides'],
    successMessage: 'Guide saved',
  });
  const returnToList = () => navigate('/guides', { replace: true });

  async function submitValues(values) {
    const savedGuide = await saveGuide(values);
    returnToList();
    return getFormValues(savedGuide);
  }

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
        onSubmit={submitValues}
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

export function GuidePage() {
  const { guideId } = useParams();
  const guidesQuery = useQuery({ queryKey: ['/staff/guides'] });
  const guide = guideId ? guidesQuery.data?.find(({ id }) => id === guideId) : NEW_GUIDE;

  if (guidesQuery.data && !guide) {
    return <NotFoundPage />;
  }
  return (
    <Page title={guideId ? 'Edit guide' : 'New guide'} backTo="/guides">
      <QueryResult query={guidesQuery}>
        {() => <GuideForm key={guideId} guide={guide} />}
      </QueryResult>
    </Page>
  );
}
