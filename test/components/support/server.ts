import { posix } from 'node:path';
import { operations } from '@domain/operations';
import { answers, documents, downloads } from './answers';

export const server = {};

export const resetServer = () =>
  Object.assign(server, {
    reachable: true,
    signedIn: true,
    calls: [],
    answers: { ...answers },
    downloads: { ...downloads },
  });

export const inputsOf = (name) =>
  server.calls.filter(({ operation }) => operation === name).map(({ input }) => input);

async function answer({ operation, input }) {
  if (!server.reachable) throw new Error('No network');
  server.calls.push({ operation, input });
  const canned = server.answers[operation];
  const { error } = operations[operation].input.safeParse(input);
  if (error || !canned) console.error(`${operation}: ${error ?? 'no answer is canned'}`);
  return { data: typeof canned === 'function' ? await canned(input) : canned };
}

export async function download(url) {
  const body = server.downloads[url];
  return {
    ok: body !== undefined,
    headers: new Map(),
    json: async () => JSON.parse(body),
    arrayBuffer: async () => Uint8Array.from(Buffer.from(body)).buffer,
  };
}

const user = { uid: 'sam', getIdTokenResult: async () => ({ claims: { epoch: 0 } }) };
const pathOf = (_db, ...parts) => parts.join('/');
const nothing = () => {};

const snapshotAt = (path) => ({
  id: posix.basename(path),
  metadata: { fromCache: false },
  exists: () => path in documents,
  data: () => documents[path],
  get: (field) => documents[path][field],
  docs: Object.keys(documents)
    .filter((other) => posix.dirname(other) === path)
    .map(snapshotAt),
});

function soon(deliver) {
  const timer = setTimeout(deliver);
  return () => clearTimeout(timer);
}

/** The parts of firebase/app, auth, functions and firestore that the services use. */
export const firebase = {
  initializeApp: () => ({}),
  deleteApp: nothing,

  getReactNativePersistence: nothing,
  initializeAuth: () => ({ currentUser: user }),
  onAuthStateChanged: (_auth, tell) => soon(() => tell(server.signedIn ? user : null)),
  GoogleAuthProvider: { credential: (idToken) => ({ idToken }) },
  signInWithCredential: jest.fn(async () => {}),
  async signInWithCustomToken() {
    server.signedIn = true;
    return { user };
  },
  signOut: async () => void (server.signedIn = false),

  getFunctions: () => ({}),
  httpsCallable: () => answer,

  async disableNetwork() {},
  async enableNetwork() {},
  setLogLevel: nothing,
  initializeFirestore: nothing,
  doc: pathOf,
  collection: pathOf,
  query: (path) => path,
  where: nothing,
  orderBy: nothing,
  limit: nothing,
  startAt: nothing,
  serverTimestamp: nothing,
  getDocsFromServer: async (path) => snapshotAt(path),
  onSnapshot: (path, ...rest) =>
    soon(() => rest.find((each) => typeof each === 'function')(snapshotAt(path))),
  runTransaction: (_db, work) => work({ set: nothing, update: nothing, delete: nothing }),
};
