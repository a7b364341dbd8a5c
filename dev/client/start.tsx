import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { ExpoRoot } from 'expo-router';
import type { ComponentProps } from 'react';
import { Platform } from 'react-native';
import { RuntimeContext, type Runtime } from '@/config/runtime';
import { functionsUrlAt, portOffsets, portsAt, PROJECT_ID } from '../addresses';
import { PushTray } from './PushTray';
import { standInCards, standInPush } from './standIns';

// The emulators are on the machine that served the app, in the same set of ports.
const [host = 'localhost', port] = (
  Platform.OS === 'web' ? location.host : (Constants.expoConfig?.hostUri ?? '')
).split(':');
const offset = Math.floor(Number(port ?? 0) / 10_000) * 10_000;
const ports = portsAt(offset);
const functionsUrl = functionsUrlAt(offset, host);
const devUrl = `${functionsUrl}/dev`;

const runtime: Runtime = {
  backend: {
    projectId: PROJECT_ID,
    apiKey: 'none',
    functionsUrl,
    emulators: { authUrl: `http://${host}:${ports.auth}`, firestoreHost: `${host}:${ports.firestore}` },
  },
  google: {
    clientId: 'stand-in',
    authorizationEndpoint: `${devUrl}/provider`,
    tokenEndpoint: `${devUrl}/provider/token`,
  },
  companionUrl: 'https://companion.example',
  cards: standInCards,
  push: standInPush,
};

/** Starts the product's own routes with the stand-ins handed in. */
export function startWithStandIns(routes: ComponentProps<typeof ExpoRoot>['context']): void {
  registerRootComponent(() => (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={routes} />
      {offset === portOffsets.dev && <PushTray devUrl={devUrl} />}
    </RuntimeContext>
  ));
}
