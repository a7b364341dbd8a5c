import { createContext, use } from 'react';
import { Platform } from 'react-native';
import type { CardTokens } from '@/ports/cards';
import type { DevicePush } from '@/ports/push';

export interface Backend {
  projectId: string;
  apiKey: string;
  functionsUrl: string;
  emulators?: { authUrl: string; firestoreHost: string };
}

export interface Runtime {
  backend: Backend;
  google: { clientId: string | undefined; authorizationEndpoint: string; tokenEndpoint: string };
  companionUrl: string | undefined;
  cards?: CardTokens;
  push?: DevicePush;
}

const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID ?? '';

/** The operator's card and push adapters go here; docs/going-live.md says how. */
const production: Runtime = {
  backend: {
    projectId,
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY ?? '',
    functionsUrl: `https://us-central1-${projectId}.cloudfunctions.net`,
  },
  google: {
    clientId: Platform.select({
      ios: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID_IOS,
      android: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID_ANDROID,
      default: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID_WEB,
    }),
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
  },
  companionUrl: process.env.EXPO_PUBLIC_COMPANION_URL,
};

export const RuntimeContext = createContext(production);
export const useRuntime = (): Runtime => use(RuntimeContext);

export const missingSettings = ({ backend }: Runtime): string[] =>
  Object.entries({
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: backend.projectId,
    EXPO_PUBLIC_FIREBASE_API_KEY: backend.apiKey,
  }).flatMap(([name, value]) => (value ? [] : [name]));
