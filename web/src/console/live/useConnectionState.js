import { useSocket } from './SocketProvider.jsx';
import { useServerStatus } from './useServerStatus.js';

/**
 * Returns the socket's state, or 'unavailable' when the socket is open but requests fail, as they do
 * while the server has no database.
 */
export function useConnectionState() {
  const { connectionState } = useSocket();
  const { isError } = useServerStatus();
  return connectionState === 'connected' && isError ? 'unavailable' : connectionState;
}
