import { useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { openModalCountAtom } from '../../state/ui/atoms.js';

/** Counts the calling component in `openModalCountAtom` while it is mounted. */
export function useModalRegistration() {
  const setOpenModalCount = useSetAtom(openModalCountAtom);
  useEffect(() => {
    setOpenModalCount((count) => count + 1);
    return () => setOpenModalCount((count) => count - 1);
  }, [setOpenModalCount]);
}
