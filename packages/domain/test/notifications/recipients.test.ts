import fc from 'fast-check';
import map from 'lodash/map';
import { expect, test } from 'vitest';

import {
  listSmsRoutes,
  MINUTE,
  ROLES,
  selectMessageRecipients,
  TOPIC_BY_MESSAGE_TYPE,
} from '../../src';

const buildMember = (role, smsEnabled = true, userId = role) => ({
  userId,
  role,
  phone: userId,
  smsEnabled,
});

const MEMBERS = ROLES.map((role) => buildMember(role));

/** The first member is an owner. Ids count from `user 0`. */
const membersArbitrary = fc
  .array(fc.tuple(fc.constantFrom(...ROLES), fc.boolean()), { minLength: 1, maxLength: 5 })
  .map((members) =>
    members.map(([role, smsEnabled], index) =>
      buildMember(index === 0 ? 'owner' : role, smsEnabled, `user ${index}`),
    ),
  );
const colleagueIdArbitrary = fc.integer({ min: 1, max: 5 }).map((index) => `user ${index}`);

function getDelayMinutes(members, bookedBy, secondContactPhone = 'contact') {
  const routes = listSmsRoutes({ members, secondContactPhone }, bookedBy);
  return Object.fromEntries(routes.map(({ phone, delayMs }) => [phone, delayMs / MINUTE]));
}

test.for([
  ['dispatcher', { dispatcher: 0, owner: 5, contact: 5 }],
  ['owner', { owner: 0, contact: 0 }],
  ['finance', { owner: 0, contact: 0 }],
  ['a former member', { owner: 0, contact: 0 }],
])('an order booked by %s has the delays %o', ([bookedBy, delayMinutes]) => {
  expect(getDelayMinutes(MEMBERS, bookedBy)).toEqual(delayMinutes);
});

test('a sole member with SMS off has no route, not even to her second contact', () => {
  expect(getDelayMinutes([buildMember('owner', false)], 'owner')).toEqual({});
});

test("an owner's SMS toggle removes only her own route", () => {
  const members = [buildMember('owner', false), buildMember('dispatcher')];

  expect(getDelayMinutes(members, 'dispatcher')).toEqual({ dispatcher: 0, contact: 5 });
});

test("a colleague's order always has a route without delay", () => {
  fc.assert(
    fc.property(
      membersArbitrary,
      colleagueIdArbitrary,
      fc.constantFrom('contact', null),
      (members, bookedBy, contact) => {
        expect(Object.values(getDelayMinutes(members, bookedBy, contact))).toContain(0);
      },
    ),
  );
});

test.for([
  ['matched', ['dispatcher']],
  ['temperature_alert', ['dispatcher', 'owner']],
  ['payment_reminder', ['owner', 'finance']],
  ['invoice_issued', ['owner', 'finance']],
  ['booking_paused', ['owner', 'dispatcher', 'finance']],
])("%s about a dispatcher's order goes to %o", ([type, roles]) => {
  expect(map(selectMessageRecipients(MEMBERS, type, ['dispatcher']), 'role')).toEqual(roles);
});

test('every message has a recipient', () => {
  const typeArbitrary = fc.constantFrom(...Object.keys(TOPIC_BY_MESSAGE_TYPE));

  fc.assert(
    fc.property(
      membersArbitrary,
      typeArbitrary,
      colleagueIdArbitrary,
      (members, type, bookedBy) => {
        expect(selectMessageRecipients(members, type, [bookedBy])).not.toEqual([]);
      },
    ),
  );
});
