import { Box, Typography } from '@mui/material';

import { formatRecordTime, RECORD_STYLES } from './recordLabels.js';
import { FactList } from '../components/lists/FactList.jsx';
import { Timeline } from '../components/lists/Timeline.jsx';
import { UserText } from '../components/text/UserText.jsx';
import { useTimeFormat } from '../components/text/useTimeFormat.js';

const PHOTO_STYLE = { alignSelf: 'start', maxWidth: '100%', maxHeight: 320, borderRadius: 4 };

const OMISSIONS_BY_TYPE = {
  deletedTip: 'The sender used “Delete my data”. Only the code and what staff added remain.',
  walk: 'The names, the friend’s contact and the route are not part of this record.',
};

export function RecordContent({ record, extraFacts }) {
  const { type, text, photoUrl, entries } = record;
  const facts = {
    [RECORD_STYLES[type].timeLabel]: formatRecordTime(record, useTimeFormat()),
    Campus: record.campusName,
    Status: record.status,
    ...record.facts,
    ...extraFacts,
  };
  return (
    <>
      {text && <UserText>{text}</UserText>}
      {type in OMISSIONS_BY_TYPE && (
        <Typography color="textSecondary">{OMISSIONS_BY_TYPE[type]}</Typography>
      )}
      <FactList facts={facts} />
      {photoUrl && (
        <Box component="img" src={photoUrl} alt="Photo sent with the tip" sx={PHOTO_STYLE} />
      )}
      {entries.length > 0 && <Timeline entries={entries} />}
    </>
  );
}
