import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../support/client';
import * as who from './callers';
import { media } from './mediaExpectations';

const { anyone, anyStaff, anyGuest, anyStaffOrGuest, either, itsStaff, itsGuests, theGuest, noGuest } = who;
const { owner, runners, managers, turnoverCrew, issueCrew, messengers, onlyStaff, staffWith } = who;

// Each request is made from `site`, the lived-in property. One that ends its subject makes a new one first.
const at = (subject, body, params) => (site) => ({ params: { id: site[subject], ...params }, body });
const property = (body, params) => at('propertyId', body, params);
const turnover = (body) => at('turnoverId', body);
const issue = (body) => at('issueId', body);
const plan = (body) => at('planId', body);
const page = (type, body) => (site) => ({ params: { id: site.pageIds[type] }, body });
const just = (body) => () => ({ body });
const made = (make, body) => async (site) => ({ params: { id: (await make(site)).id }, body });

const PLACE = { name: 'Beach', category: 'beach' };
const ITEM = { label: 'Swim', day: '2030-03-04' };
const TASKS = { items: [{ text: 'Sweep' }] };
/** Too long to be anyone's password, so refusing it costs no hashing. */
const WRONG = 'x'.repeat(99);
const NOTE = { text: 'Noted' };

const newInvitation = ({ host }) => host.call('POST /team', { body: { role: 'Cleaner' } });
const newPlan = ({ guest }) => guest.call('POST /guest/itineraries', { body: { title: 'Monday' } });
const newUnder = (route, body) => (site) => site.host.call(route, property(body)(site));
const newItem = (body) => async (site) => {
  const { id } = await site.guest.call('POST /guest/itineraries/:id/items', plan(ITEM)(site));
  return { params: { id: site.planId, itemId: id }, body };
};

/** Reaching a rule about status, or a wrong password, also shows that the caller was let in. */
const ON_STATUS = { alsoOk: 409 };
const WRONG_PASSWORD = { alsoOk: 'wrong_password' };
/** The request holds the code or link that is its permission. */
const BY_CODE = { byCode: true };

const accounts = [
  ['GET /auth/options', anyone],
  ['POST /auth/signup', anyone, ({ host }) => ({ body: { ...host.user, password: PASSWORD } }), ON_STATUS],
  [
    'POST /auth/login',
    anyone,
    () => ({ body: { email: `${randomUUID()}@example.com`, password: WRONG } }),
    WRONG_PASSWORD,
  ],
  ['POST /auth/reset', anyone, just({ email: 'nobody@example.com' }), { alsoOk: 429 }],
  ['POST /auth/reset/confirm', anyone, just({ token: 'used', password: PASSWORD }), { alsoOk: 'link_expired' }],
  ['GET /account', anyStaff],
  ['PATCH /account', anyStaff, just({})],
  ['POST /account/password', anyStaff, just({ currentPassword: WRONG, password: PASSWORD }), WRONG_PASSWORD],
  ['DELETE /account', anyStaff, just({ password: WRONG }), WRONG_PASSWORD],
  ['GET /notifications', anyStaff],
  ['POST /notifications/read', anyStaff],
  ['GET /notifications/preferences', anyStaff],
  ['PATCH /notifications/preferences', anyStaff, just({ byMail: false })],
];

const team = [
  ['GET /team', anyStaff],
  ['POST /team', anyStaff, just({ role: 'Cleaner' })],
  [
    'PATCH /team/:id',
    onlyStaff('owner'),
    (site) => ({ params: { id: site.worker.member.id }, body: { role: 'Manager' } }),
  ],
  ['DELETE /team/:id', onlyStaff('owner'), made(newInvitation)],
  ['POST /team/:id/renew', onlyStaff('owner'), made(newInvitation)],
  ['GET /invitations/:code', anyone, ({ invitation }) => ({ params: { code: invitation.inviteCode } })],
  ['POST /team/accept', anyStaff, async (site) => ({ body: await newInvitation(site) }), ON_STATUS],
  ['GET /memberships', anyStaff],
  ['DELETE /memberships/:id', onlyStaff('its holder'), ({ worker }) => ({ params: { id: worker.member.id } })],
  ['GET /properties/:id/staff', managers, property()],
];

const guidebook = [
  ['GET /properties', anyStaff],
  ['POST /properties', anyStaff, just({ name: 'Mine' })],
  ['GET /properties/:id', itsStaff, property()],
  ['PATCH /properties/:id', owner, property({ address: '1 Shore Road' })],
  ['GET /properties/:id/outline', owner, property()],
  ['GET /properties/:id/pages', owner, property()],
  ['POST /properties/:id/pages', owner, property({ title: 'Boat' })],
  ['PUT /properties/:id/pages/order', owner, property({ pageIds: [] })],
  ['GET /pages/:id', owner, page('rules')],
  ['PATCH /pages/:id', owner, page('rules', { title: 'Rules' })],
  ['DELETE /pages/:id', owner, made(newUnder('POST /properties/:id/pages', { title: 'Old' }))],
  ['GET /properties/:id/arrival', staffWith('canViewAccess'), property()],
  ['PATCH /properties/:id/arrival', owner, property({ parking: 'By the shed' })],
  ['GET /properties/:id/preview', owner, property()],
  ['GET /properties/:id/share', owner, property()],
  ['GET /properties/:id/print-link', owner, property()],
  ['GET /properties/:id/print', owner, property()],
  ['GET /properties/:id/sign', owner, property()],
  ['GET /properties/:id/places', owner, property()],
  ['POST /properties/:id/places', owner, property(PLACE)],
  ['PATCH /places/:id', owner, at('placeId', { note: 'Early' })],
  ['DELETE /places/:id', owner, made(newUnder('POST /properties/:id/places', PLACE))],
  ['GET /analytics', anyStaff],
  ['GET /analytics', owner, ({ propertyId }) => ({ query: { propertyId } })],
];

const work = [
  ['GET /workspace', anyStaff],
  ['GET /workspace/details', anyStaff, ({ propertyId }) => ({ query: { ids: propertyId } })],
  ['POST /batch', anyStaffOrGuest, just({ operations: [] })],
  ['GET /properties/:id/turnover', itsStaff, property()],
  ['GET /properties/:id/turnovers', itsStaff, property()],
  ['PUT /properties/:id/usual-cleaner', managers, property({ userId: null })],
  ['GET /turnovers/:id', itsStaff, at('pastTurnoverId')],
  ['GET /turnovers/:id/report', itsStaff, at('pastTurnoverId')],
  ['PATCH /turnovers/:id', managers, turnover({ dueAt: null })],
  ['POST /turnovers/:id/undo-start', runners, turnover(), ON_STATUS],
  ['POST /turnovers/:id/start', runners, turnover(), ON_STATUS],
  [
    'PUT /turnovers/:id/items/:itemId',
    runners,
    ({ turnoverId, itemId }) => ({ params: { id: turnoverId, itemId }, body: { checked: true } }),
  ],
  ['POST /turnovers/:id/notes', turnoverCrew, turnover(NOTE)],
  ['POST /turnovers/:id/submit', runners, turnover(), ON_STATUS],
  ['POST /turnovers/:id/confirm', managers, turnover(), ON_STATUS],
  ['POST /turnovers/:id/reset', managers, turnover(), ON_STATUS],
  ['POST /turnovers/:id/next', runners, turnover(), ON_STATUS],
  ['GET /properties/:id/checklists/:kind', itsStaff, property(undefined, { kind: 'turnover' })],
  ['PUT /properties/:id/checklists/:kind', managers, property(TASKS, { kind: 'turnover' })],
  ['PUT /properties/:id/checklists/:kind', owner, property(TASKS, { kind: 'checkout' })],
  ['GET /issues', anyStaff],
  [
    'GET /issues',
    anyStaff,
    ({ propertyId, pastTurnoverId }) => ({ query: { propertyId, turnoverId: pastTurnoverId } }),
  ],
  [
    'POST /issues',
    staffWith('canReportIssues'),
    ({ propertyId }) => ({ body: { propertyId, kind: 'maintenance', description: 'Squeak' } }),
  ],
  ['GET /issues/:id', itsStaff, issue()],
  ['GET /issues/:id/report', itsStaff, issue()],
  ['POST /issues/:id/notes', issueCrew, issue(NOTE)],
  ['POST /issues/:id/resolve', managers, issue(), ON_STATUS],
  ['POST /issues/:id/reopen', managers, issue(), ON_STATUS],
];

const thread = either(messengers, theGuest);
const stays = [
  [
    'GET /guest/property/:code',
    anyone,
    (site) => ({ params: { code: site.property.guestCode }, headers: { 'X-Device-Id': randomUUID() } }),
    BY_CODE,
  ],
  ['GET /guest/print-link', anyGuest],
  ['GET /guest/print', anyGuest],
  ['GET /guest/sync', anyGuest],
  ['GET /guest/pages/:id', itsGuests, page('welcome')],
  ['GET /guest/pages/:id', noGuest, page('rules')],
  ['GET /guest/places', anyGuest],
  ['PUT /guest/favorites/:placeId', itsGuests, ({ placeId }) => ({ params: { placeId } })],
  ['DELETE /guest/favorites/:placeId', itsGuests, ({ placeId }) => ({ params: { placeId } })],
  ['GET /guest/itineraries', anyGuest],
  ['POST /guest/itineraries', anyGuest, just({ title: 'Mine' })],
  ['PATCH /guest/itineraries/:id', theGuest, made(newPlan, { title: 'Tuesday' })],
  ['DELETE /guest/itineraries/:id', theGuest, made(newPlan)],
  ['POST /guest/itineraries/:id/items', theGuest, plan(ITEM)],
  ['PATCH /guest/itineraries/:id/items/:itemId', theGuest, newItem({ notes: 'Towels' })],
  ['DELETE /guest/itineraries/:id/items/:itemId', theGuest, newItem()],
  [
    'PUT /guest/itineraries/:id/order',
    theGuest,
    async (site) => plan({ itemIds: [(await newItem()(site)).params.itemId] })(site),
  ],
  ['POST /guest/itineraries/:id/share', theGuest, plan()],
  [
    'GET /itineraries/shared/:shareToken',
    anyone,
    async (site) => ({ params: await site.guest.call('POST /guest/itineraries/:id/share', plan()(site)) }),
    BY_CODE,
  ],
  ['POST /events', anyGuest, just({ type: 'code_open' })],
  ['GET /messages', thread, ({ stayId }) => ({ query: { stayId } })],
  ['POST /messages', thread, ({ stayId }) => ({ body: { stayId, text: 'Hello' } })],
  ['POST /messages/read', thread, ({ stayId }) => ({ body: { stayId } })],
  ['GET /messages/unread', anyStaffOrGuest],
  ['GET /inbox', anyStaff],
  ['POST /guest/checkout', anyGuest, just({}), ON_STATUS],
  ['GET /checkouts', anyStaff],
  ['GET /checkouts/:id', messengers, at('checkoutId')],
];

/** These end what the others need. */
const endings = [
  ['DELETE /guest/stay', anyGuest],
  ['POST /properties/:id/code', owner, property(), { staffOnly: true }],
  ['DELETE /properties/:id', owner, property(), { staffOnly: true }],
  ['POST /auth/logout', anyStaff, undefined, { staffOnly: true }],
];

/** `[route, who is let in, the request, options]`, tried in this order. */
export const expectations = [...accounts, ...guidebook, ...media, ...work, ...stays, ...team, ...endings];
