import { act, screen } from '@testing-library/react-native';
import { EXAMPLE_FIXES } from '../../../dev/device/createFakeGeolocation';
import { buildContact, MINUTE_MS } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { pressText } from '../../../dev/testing/pressActions';
import { renderTestApp } from '../../../dev/testing/renderTestApp';

const HALDEN_POSITION = { lat: 37.7793, lng: -122.4071 };
const contacts = [
  buildContact({
    firstName: 'Hana',
    lastName: 'Abe',
    company: 'Tidewell',
    lat: 37.7871,
    lng: -122.4032,
  }),
  buildContact(HALDEN_POSITION),
];

async function openMap(geolocationState = {}, options = {}) {
  const testApp = await createTestApp({ contacts, ...options });
  testApp.geolocation.store.setState(geolocationState);
  await renderTestApp(testApp);
  await pressText('More');
  await pressText('Visits map');
  await screen.findByText('0 check-ins today');
  await act(() => testApp.waitUntilSynced());
  return testApp;
}

async function pressTextAndSync(testApp, text) {
  await pressText(text);
  await act(() => testApp.waitUntilSynced());
}

it('checks in with the nearest contact without asking within 300 m', async () => {
  const testApp = await openMap();
  await screen.findByText('390 ft');

  await pressTextAndSync(testApp, 'Check in');

  expect(testApp.account.listRecords('activity')).toMatchObject([
    { subject: 'Visit with Priya Raman' },
  ]);
});

it('stays checked in after a double tap on Check in', async () => {
  const testApp = await openMap();

  await pressTextAndSync(testApp, 'Check in');
  await pressTextAndSync(testApp, 'Check out');

  expect(testApp.account.listRecords('activity')).toMatchObject([
    { durationSec: null },
  ]);
});

it('logs no second visit after a double tap on Check out', async () => {
  const testApp = await openMap();
  await pressTextAndSync(testApp, 'Check in');
  await act(async () => testApp.clock.advance(MINUTE_MS));

  await pressTextAndSync(testApp, 'Check out');
  await pressTextAndSync(testApp, 'Check in');

  expect(testApp.account.listRecords('activity')).toMatchObject([
    { durationSec: 60 },
  ]);
});

it('states the accuracy of a poor fix', async () => {
  const testApp = await openMap({ fix: EXAMPLE_FIXES['Poor fix'] });

  await pressTextAndSync(testApp, 'Check in');

  expect(
    await screen.findByText(/^Your location is only accurate to 0.9 mi/),
  ).toBeOnTheScreen();
});

it('offers no contact as the nearest without a fix', async () => {
  await openMap({ fix: null });

  await screen.findByText(/^Your phone can’t find your location/);

  expect(screen.queryByText('Check in')).toBeNull();
});

it('says that a visit without a fix gets no coordinates', async () => {
  const testApp = await openMap({ fix: null, hasMapsApiKey: false });
  await pressTextAndSync(testApp, 'Priya Raman');

  await pressTextAndSync(testApp, 'Check in');

  expect(
    await screen.findByText(/so the visit will be logged without it/),
  ).toBeOnTheScreen();
});

it('logs nothing when the confirmation is cancelled', async () => {
  const testApp = await openMap({ fix: EXAMPLE_FIXES['Poor fix'] });
  await pressTextAndSync(testApp, 'Check in');

  await pressTextAndSync(testApp, 'Cancel');

  expect(testApp.account.listRecords('activity')).toEqual([]);
});

it('offers a colleague who shares the marker', async () => {
  const colleague = buildContact({
    firstName: 'Owen',
    lastName: 'Pryce',
    ...HALDEN_POSITION,
  });
  await openMap({}, { contacts: [...contacts, colleague] });

  await pressText('1 more here');

  expect(await screen.findByText('Owen Pryce')).toBeOnTheScreen();
});

it('lists contacts by distance without a Maps key', async () => {
  await openMap({ hasMapsApiKey: false });
  await screen.findByText('0.5 mi');

  const distances = screen
    .getAllByText(/\d (ft|mi)$/)
    .map(text => text.props.children);

  // The last one is on the card of the nearest contact.
  expect(distances).toEqual(['390 ft', '0.5 mi', '390 ft']);
});
