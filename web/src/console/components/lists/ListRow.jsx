import { Box, ButtonBase, Card, Stack, Typography } from '@mui/material';
import { createContext, use } from 'react';
import { Link } from 'react-router';

import { IconDisc } from '../icons/IconDisc.jsx';

const CARD_STYLE = { display: 'flex', flexWrap: 'wrap', alignItems: 'center', flexShrink: 0 };
const URGENT_STYLE = { bgcolor: 'error.container', borderColor: 'error.main' };
const SELECTED_STYLE = { outline: '2px solid', outlineColor: 'primary.main', outlineOffset: -2 };
const CONTENT_STYLE = {
  display: 'flex',
  flex: '1 1 220px',
  alignItems: 'center',
  gap: 1.5,
  minWidth: 0,
  p: 1.75,
  borderRadius: 'inherit',
  textAlign: 'left',
  '&.Mui-focusVisible': { outlineOffset: -3 },
};

/** The element of a ListRow. A list that renders its own `li` elements provides 'div'. */
export const RowElementContext = createContext('li');

export function RowList({ label, children }) {
  return (
    <Stack component="ul" aria-label={label} spacing={1} sx={{ m: 0, p: 0, listStyle: 'none' }}>
      {children}
    </Stack>
  );
}

function RowContent({ to, children, ...buttonProps }) {
  if (!to && !buttonProps.onClick) {
    return <Box sx={CONTENT_STYLE}>{children}</Box>;
  }
  const linkProps = to && { component: Link, to };
  return (
    <ButtonBase {...linkProps} {...buttonProps} sx={CONTENT_STYLE}>
      {children}
    </ButtonBase>
  );
}

/**
 * A card in a RowList. `to` or `onClick` makes it pressable. `trailing` is text inside the
 * pressable area, and `actions` are controls beside it.
 */
export function ListRow({ icon, tone, title, subtitle, trailing, actions, children, ...props }) {
  const { isUrgent, isSelected, ...contentProps } = props;
  return (
    <Card
      component={use(RowElementContext)}
      sx={[CARD_STYLE, isUrgent && URGENT_STYLE, isSelected && SELECTED_STYLE]}>
      <RowContent {...contentProps} aria-current={isSelected}>
        <IconDisc path={icon} tone={tone} />
        <Box sx={{ flex: 1, minWidth: 0 }}>
          <Typography variant="subtitle1">{title}</Typography>
          <Typography variant="body2" color="textSecondary">
            {subtitle}
          </Typography>
          {children}
        </Box>
        {trailing && (
          <Stack
            spacing={0.5}
            sx={{ alignItems: 'flex-end', typography: 'body2', color: 'text.secondary' }}>
            {trailing}
          </Stack>
        )}
      </RowContent>
      {actions && (
        <Stack direction="row" spacing={0.5} sx={{ alignItems: 'center', ml: 'auto', p: 1 }}>
          {actions}
        </Stack>
      )}
    </Card>
  );
}
