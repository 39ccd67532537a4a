import { afterEach, beforeAll, beforeEach } from 'vitest';
import { serverForSuite } from '../../support/suite';
import { hireCrew } from './jobSite';
import { Phone } from './phone';

/** For each test: a crew, two new properties (`cabin`, `house`), and Cleo's `phone`, open and in step with the server. */
export function jobSiteForSuite() {
  const server = serverForSuite();
  const phones = [];
  const site = {
    server,
    openPhone(client, options) {
      phones.push(new Phone(client, options));
      return phones.at(-1).open();
    },
  };
  beforeAll(async () => void Object.assign(site, await hireCrew(server.url)));
  beforeEach(async () => {
    [site.cabin, site.house] = await site.newProperties(['Lake Cabin', 'Beach House']);
    site.phone = await site.openPhone(site.cleaners[0]);
  });
  afterEach(() => phones.splice(0).forEach((phone) => phone.kill()));
  return site;
}

export const notesOf = ({ noteEntries }) => noteEntries.map(({ text }) => text);
