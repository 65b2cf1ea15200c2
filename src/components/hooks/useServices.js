import { useAtomValue } from 'jotai';

import { servicesAtom } from '../../state/core/services.js';

export function useServices() {
  return useAtomValue(servicesAtom);
}
