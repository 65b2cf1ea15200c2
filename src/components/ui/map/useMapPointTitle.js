import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMapPointTitle } from './mapPointTypes.js';

/** Returns `getTitle(mapPoint)`, which is cheap enough to call for thousands of points. */
export function useMapPointTitle() {
  const { t } = useTranslation();
  return useMemo(() => {
    const typeNames = t('map.types', { returnObjects: true });
    return (mapPoint) => formatMapPointTitle(mapPoint, typeNames);
  }, [t]);
}
