import { permissionFlags, permissionsFrom } from '@guestbook/domain/permissions';
import { addGuest, addMember, addProperty, Client, signUp } from '../support/client';

/**
 * Every kind of caller. `can` is set for those who work at the property, and says what they hold.
 * `stay` is `own` for the guest whose records are being asked for.
 */
export async function everyCaller({ host, guest, property, propertyId }) {
  const { url } = host;
  const all = permissionsFrom(() => true);
  const member = async (name, can) => {
    const client = await addMember(host, { ...can, propertyIds: [propertyId] });
    return { name, client, staff: true, can };
  };
  const otherHost = await signUp(url, 'Otto Other');
  const [otherProperty, secondProperty] = [await addProperty(otherHost), await addProperty(host)];
  const removed = await member('removed member', all);
  await host.call('DELETE /team/:id', { params: { id: removed.client.member.id } });

  return Promise.all([
    { name: 'nobody', client: new Client(url) },
    { name: 'another host', client: otherHost, staff: true },
    { ...removed, can: undefined },
    {
      name: 'member of another property',
      client: await addMember(host, { ...all, propertyIds: [secondProperty.id] }),
      staff: true,
    },
    { name: "another property's guest", client: await addGuest(url, otherProperty), stay: 'elsewhere' },
    { name: 'another guest here', client: await addGuest(url, property), stay: 'here' },
    { name: 'the guest', client: guest, stay: 'own' },
    member(
      'member with no flag',
      permissionsFrom(() => false),
    ),
    ...permissionFlags.flatMap((one) => [
      member(
        `member with only ${one}`,
        permissionsFrom((flag) => flag === one),
      ),
      member(
        `member without ${one}`,
        permissionsFrom((flag) => flag !== one),
      ),
    ]),
    member('member with every flag', all),
    { name: 'owner', client: host, staff: true, can: { ...all, owner: true } },
  ]);
}

/** A rule gives each caller `ok` or the status of their refusal. Rules name flags, so that they check `may` too. */
const signedIn = (rule) => (caller) => (caller.staff || caller.stay ? rule(caller) : 401);

export const anyone = () => 'ok';
export const anyStaff = signedIn(({ staff }) => (staff ? 'ok' : 403));
export const anyGuest = signedIn(({ stay }) => (stay ? 'ok' : 403));
export const anyStaffOrGuest = signedIn(anyone);

/** Staff of the property who hold one of these; with none named, all its staff. */
export const staffWith = (...flags) =>
  signedIn(({ staff, can }) => {
    if (!staff) return 403;
    if (!can) return 404;
    return flags.length === 0 || flags.some((flag) => can[flag]) ? 'ok' : 403;
  });

export const itsStaff = staffWith();
export const owner = staffWith('owner');
export const runners = staffWith('canRunTurnovers');
export const managers = staffWith('canManageTurnovers');
export const turnoverCrew = staffWith('canRunTurnovers', 'canManageTurnovers');
export const issueCrew = staffWith('canReportIssues', 'canManageTurnovers');
export const messengers = staffWith('canViewMessages');

/** For a record that no other staff can know of. */
export const onlyStaff = (name) => signedIn((caller) => (caller.staff ? (caller.name === name ? 'ok' : 404) : 403));

const guestsIn = (stays) => signedIn(({ stay }) => (stay ? (stays.includes(stay) ? 'ok' : 404) : 403));
export const itsGuests = guestsIn(['own', 'here']);
export const theGuest = guestsIn(['own']);
export const noGuest = guestsIn([]);

/** For routes that take both. */
export const either = (staffRule, guestRule) => (caller) => (caller.stay ? guestRule : staffRule)(caller);
