import { randomUUID } from 'node:crypto';
import {
  either,
  issueCrew,
  itsGuests,
  itsStaff,
  managers,
  messengers,
  noGuest,
  owner,
  theGuest,
  turnoverCrew,
} from './callers';

const staffOnly = (rule) => either(rule, noGuest);
const thread = either(messengers, theGuest);

/** Who sees each of the lived-in property's photos. `fault` came with a guest's maintenance message. */
const viewers = {
  cover: either(itsStaff, itsGuests),
  page: either(owner, itsGuests),
  hiddenPage: staffOnly(owner),
  place: either(owner, itsGuests),
  reference: staffOnly(itsStaff),
  turnover: staffOnly(itsStaff),
  issue: staffOnly(itsStaff),
  message: thread,
  reply: thread,
  fault: either(itsStaff, theGuest),
  checkout: thread,
};

/** For each kind of record: who adds a photo, who removes one of the host's, and the record. */
const keepers = {
  property: [owner, owner, (site) => site.propertyId],
  page: [owner, owner, (site) => site.pageIds.amenities],
  place: [owner, owner, (site) => site.placeId],
  checklist: [managers, managers, (site) => site.propertyId],
  turnover: [turnoverCrew, managers, (site) => site.turnoverId],
  issue: [issueCrew, managers, (site) => site.issueId],
};
/** These hold one photo, which is never announced ahead. */
const UPLOADED_DIRECTLY = ['property', 'place'];

function keeping([ownerType, [adders, removers, record]]) {
  const target = (site) => ({ id: randomUUID(), ownerType, ownerId: record(site) });
  const direct = UPLOADED_DIRECTLY.includes(ownerType);
  async function hostsPhoto(site) {
    const [route, file] = direct ? ['POST /media', site.file] : ['POST /media/expected'];
    return { params: { id: (await site.host.call(route, { body: target(site), file })).id } };
  }
  const about = { about: ownerType };
  const announced = [
    ['POST /media/expected', staffOnly(adders), (site) => ({ body: target(site) }), about],
    ['POST /media/:id/failed', staffOnly(owner), hostsPhoto, about],
  ];
  return [
    ['POST /media', staffOnly(adders), (site) => ({ body: target(site), file: site.file }), about],
    ['DELETE /media/:id', staffOnly(removers), hostsPhoto, about],
    ...(direct ? [] : announced),
  ];
}

/** Only its author adds to a message or a checkout. Staff who can read it know that it exists. */
const guestAlone = either((caller) => (messengers(caller) === 'ok' ? 403 : messengers(caller)), theGuest);

export const media = [
  ...Object.entries(viewers).map(([about, rule]) => [
    'GET /media/:id/file',
    rule,
    ({ photos }) => ({ params: { id: photos[about] } }),
    { about },
  ]),
  ...Object.entries(keepers).flatMap(keeping),
  ...['message', 'checkout'].map((ownerType) => [
    'POST /media',
    guestAlone,
    (site) => ({ body: { ownerType, ownerId: site[`${ownerType}Id`] }, file: site.file }),
    { about: `a guest's ${ownerType}` },
  ]),
];
