import { signUp } from './client';
import { openGuidebook } from './guidebooks';
import { jpeg } from './pictures';

export const cabinArrival = {
  doorAccess: '0042#',
  wifiName: 'Pine:5G, "up"',
  wifiPassword: 'lake;house\\1 ',
  parking: 'Left of the <script>woodshed</script>',
  thermostat: 'Keep it at 68',
  walkthrough: 'Lights are left of the door.',
  emergencyContacts: [{ name: 'Ana', phone: '(555) 010-0199 ext. 12' }],
};

/** A written guidebook: Arrival, WiFi and House rules are saved offline, and Amenities is not. */
export async function lakeCabin(url, fields) {
  const book = await openGuidebook(await signUp(url), { address: '14 Heron Point Road', ...fields });
  await book.editArrival(cabinArrival);
  await book.edit('rules', {
    bodyHtml: `<h2>Neighbors</h2><ol><li>Quiet after <b>10 pm</b></li></ol><p>See <a href="https://example.com/map">the map</a>. ${'W'.repeat(60)}</p>`,
  });
  await book.upload('rules', await jpeg());
  await book.edit('amenities', { bodyHtml: 'The Wi-Fi reaches the café table.' });
  return book;
}
