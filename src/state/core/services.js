import { atom } from 'jotai';

export const servicesAtom = atom(null);

export function getServices(store) {
  return store.get(servicesAtom);
}
