import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

const resets: (() => void)[] = [];
const loads: (() => unknown)[] = [];

function forgettable<Store extends StoreApi<unknown>>(store: Store): Store {
  resets.push(() => store.setState(store.getInitialState(), true));
  return store;
}

/** Lasts until the app closes or the user signs out. */
export const memoryStore = <State extends object>(initial: State) =>
  forgettable(create<State>()(() => initial));

/** Survives both a restart and a sign-out, so it must hold nothing of a person. */
export function deviceStore<State extends object>(
  name: string,
  initial: State,
  storage: StateStorage = AsyncStorage,
) {
  const store = create<State>()(
    persist(() => initial, { name, version: 1, storage: createJSONStorage(() => storage) }),
  );
  loads.push(store.persist.rehydrate);
  return store;
}

/** Survives a restart and is forgotten at sign-out. */
export const savedStore = <State extends object>(name: string, initial: State, storage?: StateStorage) =>
  forgettable(deviceStore(name, initial, storage));

export const loadStores = () => Promise.all(loads.map((load) => load()));
export const resetStores = () => resets.forEach((reset) => reset());
