import { useAtomValue } from 'jotai';

import { TipForm } from './components/TipForm.js';
import { tipDraftRevisionAtom } from '../../state/tips/atoms.js';

export function ReportTipScreen() {
  return <TipForm key={useAtomValue(tipDraftRevisionAtom)} />;
}
