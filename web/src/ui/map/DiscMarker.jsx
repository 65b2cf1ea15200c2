import { BRAND_COLORS } from '@quadlight/common/colors.js';
import { divIcon, DomEvent, marker } from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';

import { useLayer } from './mapContext.js';
import { Icon } from '../Icon.jsx';

const TARGET_SIZE_PX = 48;
const SELECTED_Z_INDEX_OFFSET = 1000;

function createMarker(position, iconElement) {
  const icon = divIcon({ html: iconElement, className: 'disc-marker', iconSize: TARGET_SIZE_PX });
  // Leaflet passes a click to the map unless the marker has a click listener.
  return marker(position, { icon, keyboard: false }).on('click', DomEvent.stopPropagation);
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
  const [iconElement] = useState(() => document.createElement('div'));
  const layer = useLayer(() => createMarker({ lat, lng }, iconElement));

  // `setLatLng` interrupts a drag, so this depends on the coordinates and not on their object.
  useEffect(() => {
    layer.setLatLng({ lat, lng });
  }, [layer, lat, lng]);

  useEffect(() => {
    layer.setZIndexOffset(isSelected ? SELECTED_Z_INDEX_OFFSET : 0);
  }, [layer, isSelected]);

  const isDraggable = Boolean(onMove);
  const reportMove = useEffectEvent(() => onMove(layer.getLatLng().wrap()));
  useEffect(() => {
    if (!isDraggable) {
      layer.dragging.disable();
      return undefined;
    }
    const handleDragEnd = () => reportMove();
    layer.dragging.enable();
    layer.on('dragend', handleDragEnd);
    return () => layer.off('dragend', handleDragEnd);
  }, [layer, isDraggable]);

  const Disc = onClick ? 'button' : 'span';
  const roleProps = onClick ? { type: 'button', onClick } : { role: 'img' };
  // React fills the icon through a portal, so that `label` never passes through an HTML string.
  return createPortal(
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
    iconElement
  );
}
