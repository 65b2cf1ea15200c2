import { mdiPencil } from '@mdi/js';
import { truncateText } from '@quadlight/common/text.js';

import { MAP_POINT_STYLES } from './mapPointTypes.js';
import { DeleteButton } from '../../components/buttons/DeleteButton.jsx';
import { IconAction } from '../../components/buttons/IconAction.jsx';
import { ListRow } from '../../components/lists/ListRow.jsx';

const NOTES_EXCERPT_LENGTH = 60;

function scrollToRow(element) {
  element?.closest('li').scrollIntoView({ block: 'nearest', container: 'nearest' });
}

export function MapPointRow({ mapPoint, isSelected, onSelect, onEdit }) {
  const { id, name, type, notes } = mapPoint;
  const { label, icon, tone } = MAP_POINT_STYLES[type];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={<span ref={isSelected ? scrollToRow : null}>{name}</span>}
      subtitle={notes ? `${label} · ${truncateText(notes, NOTES_EXCERPT_LENGTH)}` : label}
      isSelected={isSelected}
      onClick={() => onSelect(id)}
      actions={
        <>
          <IconAction
            icon={mdiPencil}
            label="Edit"
            subject={name}
            onClick={() => onEdit(mapPoint)}
          />
          <DeleteButton
            name={name}
            listPath="/staff/mappoints"
            id={id}
            refreshPaths={['/mappoints']}>
            It will disappear from the map on every phone.
          </DeleteButton>
        </>
      }
    />
  );
}
