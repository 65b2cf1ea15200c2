import { Box, Stack } from '@mui/material';
import { parseAlertBody } from '@quadlight/common/alertBody.js';

import { UserText } from '../../components/text/UserText.jsx';

function joinSpans(spans) {
  return spans.map(({ text }) => text).join('');
}

/** Shows the numbered lines of `body` as steps, as the phone does. */
export function AlertBody({ body, variant }) {
  return (
    <Stack spacing={0.5}>
      {parseAlertBody(body).map((block, blockIndex) =>
        block.type === 'steps' ? (
          <Box
            key={blockIndex}
            component="ol"
            sx={{ m: 0, pl: 3, '& ::marker': { fontWeight: 700 } }}>
            {block.steps.map(({ number, spans }, stepIndex) => (
              <UserText key={stepIndex} component="li" value={number} variant={variant}>
                {joinSpans(spans)}
              </UserText>
            ))}
          </Box>
        ) : (
          <UserText key={blockIndex} variant={variant}>
            {joinSpans(block.spans)}
          </UserText>
        )
      )}
    </Stack>
  );
}
