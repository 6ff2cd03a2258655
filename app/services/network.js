import { SECOND } from '@freelancer-client-work/rules';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { serverUrl } from './serverUrl';

// By default NetInfo would ask Google, and what matters here is our own server.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/health`,
  // Its web build would take only a 200.
  reachabilityTest: async ({ status }) => status === 204,
  reachabilityShortTimeout: 3 * SECOND,
  useNativeReachability: false,
});

/** NetInfo says null when it does not know, which is no reason to call the app offline. */
const seemsOnline = ({ isConnected, isInternetReachable }) =>
  isConnected === null || (isConnected && isInternetReachable !== false);

/** Keeps the app's idea of being online true, and reconnects the socket as soon as it can work. */
export function watchNetwork({ socket, signal }) {
  let reachable = true;
  let lastType;
  const publish = () => onlineManager.setOnline(socket.connected || reachable);

  const stop = NetInfo.addEventListener((state) => {
    const returned = !reachable && seemsOnline(state);
    reachable = seemsOnline(state);
    const leftWifi = lastType === 'wifi' && state.type === 'cellular';
    lastType = state.type;
    // With its network gone, the socket would look alive until its heartbeat ran out.
    if (state.type === 'none') socket.io.engine?.close();
    // This skips the socket's wait between attempts, or for a link that Wi-Fi took with it.
    if (leftWifi || (returned && !socket.connected)) socket.disconnect().connect();
    publish();
  });

  socket.on('connect', publish);
  socket.on('disconnect', () => {
    publish();
    if (reachable && !signal.aborted) NetInfo.refresh();
  });
  signal.addEventListener('abort', stop);
}

export function watchForeground({ chat, signal }) {
  function report(state) {
    const inFront = state !== 'background' && state !== 'inactive';
    focusManager.setFocused(inFront);
    chat.setForeground(inFront);
  }
  report(AppState.currentState);
  const subscription = AppState.addEventListener('change', (state) => {
    report(state);
    // A suspended app hears of no change to the network.
    if (state === 'active') NetInfo.refresh();
  });
  signal.addEventListener('abort', () => subscription.remove());
}
