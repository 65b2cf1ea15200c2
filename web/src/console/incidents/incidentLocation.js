import { useMatch, useSearchParams } from 'react-router';

export function useIsIncidentPage() {
  const match = useMatch('/incidents/:alertId');
  return match !== null && match.params.alertId !== 'all';
}

/** Returns `resolvePath(path)`, which keeps a link to a help request on the incident page. */
export function useRequestPathResolver() {
  const isIncidentPage = useIsIncidentPage();
  return (path) => (isIncidentPage && path.startsWith('/?request=') ? path.slice(1) : path);
}

/** Returns `getPanelPath({request?, tip?})`, which opens that record, and keeps the open building. */
export function usePanelPath() {
  const areaId = useSearchParams()[0].get('area');
  return (selection) =>
    `?${new URLSearchParams({ ...(areaId && { area: areaId }), ...selection })}`;
}
