import { useToast } from '../../components/status/Toast.jsx';

/** Returns `copyText(text)`, which reports its outcome in a toast. */
export function useCopyText() {
  const showToast = useToast();
  return async (text) => {
    try {
      await navigator.clipboard.writeText(text);
      showToast('Copied');
    } catch {
      showToast('The browser did not allow copying. Select the text and copy it yourself.');
    }
  };
}
