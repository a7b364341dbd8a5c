import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setDoc, setLogLevel } from 'firebase/firestore';

const rules = readFileSync('firestore.rules', 'utf8');

export const collectionsInRules = [...rules.matchAll(/match \/(\w+)\/\{\w+\} \{/g)].map(([, name]) => name);
export const ACTIVE = { status: 'active', staff: false, epoch: 1, mutedUntil: 0 };

// The SDK logs every write that is denied, and these tests ask for a thousand.
setLogLevel('silent');

/** Whether the rules let a request through. Failing for any other reason fails the test. */
export const passes = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

/** Client SDKs under the real rules, in a project of their own unless one is named. */
export async function openClients(projectId = `demo-${randomUUID().slice(0, 8)}`) {
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  return {
    visitor: environment.unauthenticatedContext().firestore(),
    signedIn: (uid, claims = { epoch: 1 }) => environment.authenticatedContext(uid, claims).firestore(),
    seed: (documents) =>
      environment.withSecurityRulesDisabled(async (context) => {
        const db = context.firestore();
        await Promise.all(Object.entries(documents).map(([path, data]) => setDoc(doc(db, path), data)));
      }),
    close: () => environment.cleanup(),
  };
}
