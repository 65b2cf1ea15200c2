import { closeSocket, reopenSocket } from '../actions/connection.js';
import { credentialsAtom } from '../atoms/device.js';

export const connectionFeature = {
  subscribe: (store) => [
    store.sub(credentialsAtom, () => reopenSocket(store)),
    () => closeSocket(store),
  ],
  // A background task may have loaded the credentials before the launch.
  onLaunch: reopenSocket,
};
