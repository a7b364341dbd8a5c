// The server's own code, with which the browser tests set the scene and check the outcome.
export { accountIdOf } from '@server/accounts/accounts';
export { jobs } from '@server/background';
export { setStaffRole } from '@server/support/staffRole';
export { callAs } from '../../../dev/actors';
export { readOutbox } from '../../../dev/stand-ins/outbox';
export { openWorld, samplePhoto } from '../../support/world';
