import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import type { Backend } from '@/config/runtime';
import { authStorage } from './authStorage';

export function openFirebase(backend: Backend, persistence: Persistence, name: string) {
  const app = initializeApp(
    { projectId: backend.projectId, apiKey: backend.apiKey },
    { name, automaticDataCollectionEnabled: false },
  );
  const auth = initializeAuth(app, { persistence });
  if (backend.emulators) connectAuthEmulator(auth, backend.emulators.authUrl, { disableWarnings: true });
  return { backend, app, auth, functions: getFunctions(app, backend.functionsUrl) };
}

let connection: ReturnType<typeof openFirebase> | undefined;

export function connectFirebase(backend: Backend): void {
  connection ??= openFirebase(backend, authStorage, 'porchlight');
}

export function firebase() {
  if (!connection) throw new Error('connectFirebase has not been called');
  return connection;
}
