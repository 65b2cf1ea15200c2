import { useEffect } from 'react';

import { RECORDS_PATH } from './recordLabels.js';
import { sendRequest } from '../../ui/request.js';
import { PrintButton } from '../components/buttons/PrintButton.jsx';
import { useToast } from '../components/status/Toast.jsx';

/** Audits on `beforeprint`, which the browser's own Print command also fires. */
export function PrintRecordButton({ recordId }) {
  const showToast = useToast();

  useEffect(() => {
    function auditPrint() {
      sendRequest(`${RECORDS_PATH}/${recordId}/prints`, { method: 'POST' }).catch(() =>
        showToast('This printout could not be added to the audit log.')
      );
    }
    window.addEventListener('beforeprint', auditPrint);
    return () => window.removeEventListener('beforeprint', auditPrint);
  }, [recordId, showToast]);

  return <PrintButton />;
}
