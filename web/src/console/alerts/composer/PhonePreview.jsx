import { mdiBullhorn } from '@mdi/js';
import { Avatar, Box, Stack, Tab, Tabs, Typography } from '@mui/material';
import { applyModeLabel } from '@quadlight/common/modeLabels.js';
import { applyTranslation } from '@quadlight/common/text.js';
import { useState } from 'react';

import { SeverityCard } from './SeverityCard.jsx';
import iconUrl from '../../../../../assets/icon.svg';
import { UserText } from '../../components/text/UserText.jsx';
import { AlertPhoto } from '../AlertPhoto.jsx';
import { SEVERITIES } from '../alertLabels.js';
import { AlertBody } from '../text/AlertBody.jsx';
import { fillText, formatPlaceholders, mapText } from '../text/textValues.js';
import { useAlertValues } from '../text/useAlertValues.js';

const NO_SEVERITY = { label: 'No severity yet', icon: mdiBullhorn, tone: 'neutral' };
const PHONE_STYLE = {
  height: { lg: 440 },
  overflowY: 'auto',
  scrollbarWidth: 'thin',
  p: 1.5,
  border: 8,
  borderColor: 'neutral.fill',
  borderRadius: 10,
  bgcolor: 'background.default',
};
const CAMERA_STYLE = {
  alignSelf: 'center',
  flexShrink: 0,
  width: 80,
  height: 20,
  borderRadius: 3,
  bgcolor: 'neutral.fill',
};

function NotificationPreview({ title, body }) {
  return (
    <Stack
      direction="row"
      spacing={1}
      sx={{ p: 1.25, borderRadius: 4, bgcolor: 'background.paper', boxShadow: 2 }}>
      <Avatar src={iconUrl} alt="" sx={{ width: 32, height: 32, borderRadius: 2 }} />
      <div>
        <UserText variant="subtitle2" maxLineCount={1}>
          {title}
        </UserText>
        <UserText variant="body2" maxLineCount={2}>
          {body}
        </UserText>
      </div>
    </Stack>
  );
}

export function PhonePreview() {
  const values = useAlertValues();
  const [language, setLanguage] = useState('en');
  const filledText = mapText(fillText(values), (text) => formatPlaceholders(text));
  const labeledText = applyModeLabel({
    mode: values.mode,
    title: filledText.title || 'Your title',
    body: filledText.body || 'Say what happened, where, and what to do.',
    translations: filledText.translations,
  });
  const { title, body } = applyTranslation(labeledText, language);

  return (
    <Stack
      component="section"
      aria-label="Phone preview"
      spacing={1}
      sx={{ width: '100%', maxWidth: 400, mx: 'auto' }}>
      <Tabs
        value={language}
        onChange={(event, value) => setLanguage(value)}
        aria-label="Preview language"
        centered>
        <Tab value="en" label="English" />
        <Tab value="es" label="Spanish" />
      </Tabs>
      <Stack spacing={1.5} tabIndex={0} sx={PHONE_STYLE}>
        <Box sx={CAMERA_STYLE} />
        <NotificationPreview title={title} body={body} />
        <Typography variant="subtitle2" color="textSecondary" sx={{ mt: 1, mb: -0.5 }}>
          In the app
        </Typography>
        <SeverityCard appearance={SEVERITIES[values.severity] ?? NO_SEVERITY}>
          <UserText variant="subtitle1">{title}</UserText>
          <AlertBody body={body} variant="body2" />
          <AlertPhoto alert={values} />
        </SeverityCard>
      </Stack>
    </Stack>
  );
}
