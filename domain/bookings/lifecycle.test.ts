import { expect, test } from 'vitest';
import { cancellingMove, canMove, moves, tripGroups } from './lifecycle';

const ways = {
  requested: ['accepted', 'capture_failed', 'declined', 'expired', 'withdrawn', 'request_closed'],
  confirmed: ['guest_cancelled', 'host_cancelled', 'staff_cancelled', 'completed'],
  completed: ['staff_cancelled'],
  cancelled: [],
  declined: [],
  expired: [],
};
const movesThat = (holds) => Object.keys(moves).filter((name) => holds(moves[name], name));

test.each(Object.entries(ways))('a %s booking can move by %j', (status, names) => {
  expect(movesThat((_, name) => canMove(status, name))).toEqual(names);
});

test('a request that is not accepted is voided and frees its nights', () => {
  expect(movesThat(({ money, nights }) => money === 'void' && nights === 'free')).toEqual(
    ways.requested.slice(1),
  );
});

test("every cancelled stay is refunded, and only a host's cancellation locks its nights", () => {
  expect(movesThat(({ money }) => money === 'refund')).toEqual(ways.confirmed.slice(0, 3));
  expect(movesThat(({ nights }) => nights === 'lock')).toEqual(['host_cancelled']);
});

test.each([
  ['requested', ['withdrawn', undefined, 'request_closed']],
  ['confirmed', ['guest_cancelled', 'host_cancelled', 'staff_cancelled']],
  ['completed', [undefined, undefined, 'staff_cancelled']],
])('guest, host and staff call a %s booking off by %j', (status, names) => {
  expect(['guest', 'host', 'staff'].map((actor) => cancellingMove(status, actor))).toEqual(names);
});

test('every status is in exactly one group of trips', () => {
  expect(Object.values(tripGroups).flat().sort()).toEqual(Object.keys(ways).sort());
});
