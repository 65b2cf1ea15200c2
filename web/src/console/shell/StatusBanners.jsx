import { Banner } from './Banner.jsx';
import { playTestTone, useSoundState } from '../../ui/sound.js';
import { useSocket } from '../live/SocketProvider.jsx';
import { useServerStatus } from '../live/useServerStatus.js';

export function StatusBanners() {
  const { connectionState, checkConnection } = useSocket();
  const soundState = useSoundState();
  const { data: status, isError, refetch } = useServerStatus();

  return (
    <>
      {connectionState === 'disconnected' && (
        <Banner
          severity="error"
          title="The connection to the server is down."
          actionLabel="Reconnect"
          onAction={checkConnection}>
          You may be missing help requests. The console keeps trying.
        </Banner>
      )}
      {connectionState === 'connected' && isError && (
        <Banner
          severity="error"
          title="The server is not answering."
          actionLabel="Try again"
          onAction={() => refetch()}>
          What you see may be out of date.
        </Banner>
      )}
      {soundState === 'blocked' && (
        <Banner title="Sound is blocked." actionLabel="Turn on sound" onAction={playTestTone}>
          Your browser plays no alarm until you click on this page.
        </Banner>
      )}
      {status?.isPushFailing && (
        <Banner title="Push notifications are failing.">
          Alerts may reach only open apps and mailing lists. Tell your administrator.
        </Banner>
      )}
      {status?.isMailFailing && (
        <Banner title="Email is failing.">
          Mailing lists and the duty mailbox may get nothing. Tell your administrator.
        </Banner>
      )}
    </>
  );
}
