import { Alert, Box, Button, Popover } from '@mui/material';
import { useState } from 'react';

import { useNotices } from './useNotices.jsx';
import { AlarmBanner } from '../alarm/AlarmBanner.jsx';
import { useAlarms } from '../alarm/AlarmProvider.jsx';
import { useIsIncidentPage } from '../incidents/incidentLocation.js';

// The alarm counts as one.
const MAX_BANNER_COUNT = 2;

// Below `md` the banners stack, and `display: contents` lets AlarmBanner stick by itself.
const LINE_STYLE = { display: { xs: 'contents', md: 'flex' }, '& > *': { flexGrow: { md: 1 } } };
// On the incident page the line keeps its height, so that a new alarm moves nothing below it.
const RESERVED_LINE_STYLE = { minHeight: 54, bgcolor: 'primary.fill' };
const BANNER_STYLE = {
  flex: { xs: '1 1 240px', md: '1 1 auto' },
  minWidth: 0,
  borderRadius: 0,
  pl: { sm: 3 },
  py: { xs: 0, sm: 0.75 },
};

function NoticeBanner({ notice, hasDetails }) {
  const { severity = 'warning', title, details, actionLabel, onAction, onDiscard } = notice;
  const action = actionLabel && (
    <>
      {onDiscard && (
        <Button size="small" color="inherit" onClick={onDiscard}>
          Discard
        </Button>
      )}
      <Button size="small" variant="outlined" color="inherit" onClick={onAction}>
        {actionLabel}
      </Button>
    </>
  );
  return (
    <Alert severity={severity} action={action} sx={BANNER_STYLE}>
      <strong>{title}</strong> {hasDetails && details}
    </Alert>
  );
}

function AllNoticesButton({ notices, hiddenCount }) {
  const [anchorElement, setAnchorElement] = useState(null);
  return (
    <>
      <Button
        size="small"
        color="inherit"
        aria-haspopup="dialog"
        onClick={({ currentTarget }) => setAnchorElement(currentTarget)}
        sx={{ flexShrink: 0, borderRadius: 0, textDecoration: 'underline' }}>
        {hiddenCount > 0 ? `${hiddenCount} more` : 'Details'}
      </Button>
      <Popover
        open={Boolean(anchorElement)}
        anchorEl={anchorElement}
        anchorOrigin={{ vertical: 'bottom', horizontal: 'right' }}
        transformOrigin={{ vertical: 'top', horizontal: 'right' }}
        onClick={() => setAnchorElement(null)}
        onClose={() => setAnchorElement(null)}
        slotProps={{ paper: { role: 'dialog', 'aria-label': 'All notices', sx: { width: 560 } } }}>
        {notices.map((notice) => (
          <NoticeBanner key={notice.id} notice={notice} hasDetails />
        ))}
      </Popover>
    </>
  );
}

/** The alarm and the most important notices on one line. A button lists every notice in full. */
export function Banners() {
  const notices = useNotices();
  const isIncidentPage = useIsIncidentPage();
  const alarmBannerCount = useAlarms().alarms.length > 0 ? 1 : 0;
  const shownNotices = notices.slice(0, MAX_BANNER_COUNT - alarmBannerCount);
  const hiddenCount = notices.length - shownNotices.length;
  const isShared = alarmBannerCount + notices.length > 1;
  const hasHiddenText = hiddenCount > 0 || (isShared && notices.some(({ details }) => details));

  return (
    <Box sx={[LINE_STYLE, isIncidentPage && RESERVED_LINE_STYLE]}>
      <AlarmBanner />
      {notices.length > 0 && (
        <Box
          sx={{
            display: 'flex',
            flexWrap: { xs: 'wrap', md: 'nowrap' },
            minWidth: 0,
            bgcolor: 'warning.container',
          }}>
          {shownNotices.map((notice) => (
            <NoticeBanner key={notice.id} notice={notice} hasDetails={!isShared} />
          ))}
          {hasHiddenText && <AllNoticesButton notices={notices} hiddenCount={hiddenCount} />}
        </Box>
      )}
    </Box>
  );
}
