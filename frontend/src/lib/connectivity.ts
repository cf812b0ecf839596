import NetInfo from '@react-native-community/netinfo';

import { serverUrl } from '../config/server';

// Left alone, NetInfo pings Google. Our own requests are the proof of being online.
NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityShouldRun: () => false });

/** Calls back when the phone gains a network or changes to another. */
export function onReconnect(listener: () => void): () => void {
  let network: string | null | undefined;
  return NetInfo.addEventListener(({ isConnected, type }) => {
    const current = isConnected ? type : null;
    if (current && network !== undefined && current !== network) listener();
    network = current;
  });
}
