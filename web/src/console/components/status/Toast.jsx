import { Snackbar } from '@mui/material';
import { SECOND_MS } from '@quadlight/common/time.js';
import { createContext, use, useCallback, useState } from 'react';

const TOAST_DURATION_MS = 6 * SECOND_MS;

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const showToast = useCallback((message) => setToast({ message, shownAt: Date.now() }), []);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Snackbar
          key={toast.shownAt}
          open
          message={toast.message}
          anchorOrigin={{ vertical: 'bottom', horizontal: 'center' }}
          autoHideDuration={TOAST_DURATION_MS}
          onClose={(event, reason) => reason !== 'clickaway' && setToast(null)}
          sx={{ pointerEvents: 'none', displayPrint: 'none' }}
        />
      )}
    </ToastContext>
  );
}

/** Returns `showToast(message)`. */
export function useToast() {
  return use(ToastContext);
}
