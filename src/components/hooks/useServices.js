import { useAtomValue } from 'jotai';

import { servicesAtom } from '../../state/atoms/services.js';

export function useServices() {
  return useAtomValue(servicesAtom);
}
