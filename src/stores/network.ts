import { create } from 'zustand';

export const useNetwork = create(() => ({ connected: true, reachable: true }));

/** A phone with a network but no way to our server is offline too. */
export const useOnline = (): boolean => useNetwork(({ connected, reachable }) => connected && reachable);
