export const PROJECT_ID = 'demo-porchlight';

/** Each set of servers has ports of its own, so that tests and benchmarks can run beside `npm run dev`. */
export const portOffsets = { dev: 0, test: 10_000, bench: 20_000, appBench: 40_000 };

export const portsAt = (offset: number) => ({
  auth: 9099 + offset,
  firestore: 8080 + offset,
  functions: 5001 + offset,
  app: 8081 + offset,
  console: 8082 + offset,
  hub: 4400 + offset,
  logging: 4500 + offset,
  firestoreSocket: 9150 + offset,
  eventarc: 9299 + offset,
  tasks: 9499 + offset,
});

export const functionsUrlAt = (offset: number, host = '127.0.0.1'): string =>
  `http://${host}:${portsAt(offset).functions}/${PROJECT_ID}/us-central1`;
