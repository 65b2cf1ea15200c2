import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { divIcon, DomEvent } from 'leaflet';
import { useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import { Marker } from 'react-leaflet';

import { Icon } from '../Icon.jsx';

const TARGET_SIZE_PX = 48;

// React fills the icon through a portal, so that `label` never passes through an HTML string.
function createIconContainer() {
  const element = document.createElement('div');
  const icon = divIcon({ html: element, className: 'disc-marker', iconSize: TARGET_SIZE_PX });
  return { element, icon };
}

/**
 * A colored disc with an `icon` from @mdi/js and an optional `badge`. It is a button when it has
 * `onClick`, and draggable when it has `onMove(position)`.
 */
export function DiscMarker({
  position: { lat, lng },
  icon,
  label,
  color = BRAND_COLORS.navy,
  badge,
  isSelected = false,
  onClick,
  onMove,
}) {
  const [container] = useState(createIconContainer);
  // A new position object would interrupt a drag.
  const position = useMemo(() => ({ lat, lng }), [lat, lng]);
  const Disc = onClick ? 'button' : 'span';
  const roleProps = onClick ? { type: 'button', onClick } : { role: 'img' };

  return (
    <>
      <Marker
        position={position}
        icon={container.icon}
        keyboard={false}
        draggable={Boolean(onMove)}
        zIndexOffset={isSelected ? 1000 : 0}
        eventHandlers={{
          // Leaflet passes the click to the map unless the marker listens for it.
          click: DomEvent.stopPropagation,
          dragend: ({ target }) => onMove(target.getLatLng().wrap()),
        }}
      />
      {createPortal(
        <Disc
          {...roleProps}
          className="disc-marker-disc"
          data-selected={isSelected}
          style={{ backgroundColor: color }}
          title={label}
          aria-label={label}>
          <Icon path={icon} size={isSelected ? 24 : 18} />
          {badge && <span className="disc-marker-badge">{badge}</span>}
        </Disc>,
        container.element
      )}
    </>
  );
}
