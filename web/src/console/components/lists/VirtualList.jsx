import { Box, useMediaQuery } from '@mui/material';
import { Virtuoso } from 'react-virtuoso';

import { RowElementContext } from './ListRow.jsx';

// The rows beyond each edge let the Tab key move through the whole list.
const OVERSCAN_PX = 400;
const SCROLLER_STYLE = { flex: '1 1 0' };

function List({ context: { label }, ...props }) {
  return (
    <Box component="ul" aria-label={label} {...props} sx={{ m: 0, p: 0, listStyle: 'none' }} />
  );
}

// Virtuoso does not measure margins, so the gap between rows is padding.
function Item({ context: { itemCount, rowGap }, item, ...props }) {
  return (
    <Box
      component="li"
      aria-setsize={itemCount}
      aria-posinset={props['data-index'] + 1}
      {...props}
      sx={{ pb: rowGap }}
    />
  );
}

const COMPONENTS = { List, Item };

/**
 * A list that calls `renderItem(item)` only for the `items` in view. Each item needs an `id`. On a
 * wide screen, or with `hasOwnScrollbar`, it fills its flex column and scrolls by itself. Otherwise
 * it scrolls with the page.
 */
export function VirtualList({
  label,
  items,
  renderItem,
  rowGap = 1,
  hasOwnScrollbar = false,
  ...virtuosoProps
}) {
  const isWide = useMediaQuery((theme) => theme.breakpoints.up('lg'));
  const isScroller = isWide || hasOwnScrollbar;
  return (
    <RowElementContext value="div">
      <Virtuoso
        key={isScroller}
        {...virtuosoProps}
        useWindowScroll={!isScroller}
        style={isScroller ? SCROLLER_STYLE : undefined}
        components={COMPONENTS}
        context={{ label, rowGap, itemCount: items.length }}
        data={items}
        computeItemKey={(index, { id }) => id}
        itemContent={(index, item) => renderItem(item)}
        increaseViewportBy={OVERSCAN_PX}
      />
    </RowElementContext>
  );
}
