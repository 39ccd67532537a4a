import fc from 'fast-check';
import { expect, test } from 'vitest';
import { mapsLink } from '../src/maps';
import { pinAt, pinText, readPin } from '../src/pins';

test.each([
  '39.1, -120.05',
  ' (39.1,−120.05)\n',
  '\u200e39.1\u00a0-120.05',
  '39,1; -120,05',
  '39,1, -120,05',
  '39.1° N, 120.05° W',
  'N 39.1 W 120.05',
  '120.05w 39.1n',
  `39°06'00.0"N 120°03'00.0"W`,
  '39° 6′ N, 120° 3′ W',
  'https://www.google.com/maps/place/Drip/@39.2,-120.2,17z/data=!3m1!4b1!8m2!3d39.1!4d-120.05!16s',
  'Look here https://www.google.com/maps/@39.1,-120.05,15z',
  'https://www.google.com/maps/search/?api=1&query=39.1%2C-120.05',
  'https://maps.apple.com/?ll=39.1,-120.05&q=Dropped%20Pin',
  'https://maps.apple.com/place?coordinate=39.1,-120.05&name=Drip',
  'https://www.openstreetmap.org/?mlat=39.1&mlon=-120.05#map=15/39.2/-120.2',
  'geo:39.1,-120.05?z=15',
])('%s is the same pin', (text) => {
  expect(readPin(text)).toEqual({ pin: { lat: 39.1, lng: -120.05 } });
});

test.each([
  ['https://maps.app.goo.gl/AbCd123', /holds no coordinates/],
  ['https://maps.google.com/?q=12,5+Main+Street', /holds no coordinates/],
  ['-120.05, 39.1', /Latitude comes first/],
  ['39.1 N, 12.5 S', /Enter latitude and longitude/],
  ['12 Main Street', /Enter latitude and longitude/],
  ['39.1', /Enter latitude and longitude/],
  ['39,0968', /Enter latitude and longitude/],
])('%s is refused with its cause', (text, cause) => {
  expect(readPin(text).problem).toMatch(cause);
});

test('no text means no pin', () => {
  expect(readPin('  ')).toEqual({ pin: null });
});

test('any pin is read back from its own text and from its link to each maps app', () => {
  const degrees = (most) => fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((micro) => micro / 1e6);
  fc.assert(
    fc.property(degrees(90), degrees(180), (lat, lng) => {
      const pin = pinAt(lat, lng);
      const texts = [pinText(pin), ...['apple', 'android', 'other'].map((system) => mapsLink(pin, system))];
      for (const text of texts) expect(readPin(text)).toEqual({ pin });
    }),
    { seed: 6 },
  );
});
