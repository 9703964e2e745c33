import { test } from '@tests/support/browser-app';

const STATES = [
  ['not-asked', { access: 'undetermined' }, 'Allow location'],
  ['denied', { access: 'denied' }, 'Location is off for Wakeline'],
  ['approximate', { access: 'approximate' }, 'Precise location is off'],
  ['services-off', { access: 'servicesOff' }, 'Location services are off'],
  ['searching', { access: 'granted', signal: 'none' }, 'Finding GPS'],
  ['weak', { access: 'granted', signal: 'weak' }, 'Weak GPS signal'],
  ['ready', { access: 'granted' }, 'GPS ready'],
];

for (const [name, simulation, expectedText] of STATES) {
  test(`record setup: ${name}`, async ({ app }) => {
    await app.openRoute('/record', simulation);
    await app.expectText(expectedText);
    await app.captureScreen(`record-${name}`);
  });
}
