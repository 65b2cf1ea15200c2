import { Stack } from '@mui/material';
import { GUIDE_BODY_MAX_LENGTH } from '@quadlight/common/limits.js';
import { useWatch } from 'react-hook-form';

import { GuidePreview } from './GuidePreview.jsx';
import { FormTextField } from '../../components/forms/FormTextField.jsx';
import { Columns } from '../../components/layout/Columns.jsx';

const FIELDS_BY_LANGUAGE = {
  en: { prefix: '', languageName: 'English' },
  es: { prefix: 'translations.es.', languageName: 'Spanish' },
};

export function GuideTextFields({ language }) {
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
