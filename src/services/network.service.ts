import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useNetwork } from '@/stores/network';
import { checkReach } from './calls.service';
import { reconnectDatabase } from './database';

const PROBE_EVERY = 3_000;

export function watchNetwork(): () => void {
  // NetInfo would otherwise ask a third party's server whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    useNetwork.subscribe(({ connected, reachable }) => setOnline(connected && reachable)),
  );

  const stopListening = NetInfo.addEventListener(({ isConnected }) =>
    useNetwork.setState({ connected: isConnected !== false }),
  );
  const stopReconnecting = onlineManager.subscribe((online) => online && void reconnectDatabase());
  const probe = setInterval(async () => {
    const { connected, reachable } = useNetwork.getState();
    // Not every platform reports a network's return, so an answer from the server settles both questions.
    if (!(connected && reachable) && (await checkReach())) useNetwork.setState({ connected: true });
  }, PROBE_EVERY);
  void checkReach();
  return () => {
    stopListening();
    stopReconnecting();
    clearInterval(probe);
  };
}
