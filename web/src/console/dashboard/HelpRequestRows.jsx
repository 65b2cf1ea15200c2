import { useState } from 'react';

import { BuildingGroup } from './BuildingGroup.jsx';
import { GroupMessageDialog } from './GroupMessageDialog.jsx';
import { HelpRequestRow } from './HelpRequestRow.jsx';
import { compareHelpRequests } from '../helpRequests/helpRequestOrder.js';

export function HelpRequestRows({ helpRequests, grouping, selectedId }) {
  const [messagedGroup, setMessagedGroup] = useState(null);
  const ungroupedRequests = grouping.isGrouped ? [] : helpRequests.toSorted(compareHelpRequests);

  return (
    <>
      {ungroupedRequests.map((helpRequest) => (
        <HelpRequestRow
          key={helpRequest.id}
          helpRequest={helpRequest}
          isSelected={helpRequest.id === selectedId}
        />
      ))}
      {grouping.groups.map((group) => (
        <BuildingGroup
          key={group.name}
          group={group}
          isExpanded={group.name === grouping.expandedName}
          selectedId={selectedId}
          onToggle={() => grouping.toggleGroup(group.name)}
          onMessage={() => setMessagedGroup(group)}
        />
      ))}
      {messagedGroup && (
        <GroupMessageDialog
          // People who join the group while the dispatcher types also get the message.
          group={grouping.groups.find(({ name }) => name === messagedGroup.name) ?? messagedGroup}
          onClose={() => setMessagedGroup(null)}
        />
      )}
    </>
  );
}
