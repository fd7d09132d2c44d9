import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildEvent } from '../../../dev/testing/agendaBuilders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { pressButton, pressText } from '../../../dev/testing/pressActions';
import { renderTestApp } from '../../../dev/testing/renderTestApp';

async function openCalendar(event) {
  const testApp = await createTestApp();
  testApp.account.putRecord('event', event);
  await renderTestApp(testApp);
  await pressText('Calendar');
  await screen.findByText('9 AM');
  return testApp;
}

it('shows the same weekday of the next week', async () => {
  await openCalendar(
    buildEvent({ isAllDay: true, start: '2027-01-21', end: '2027-01-21' }),
  );

  await pressButton('Next week');

  expect(await screen.findByText('Contract review')).toBeOnTheScreen();
});

it('returns to today', async () => {
  await openCalendar(buildEvent());
  await pressButton('Previous week');
  await screen.findByText(/^No events/);

  await pressButton('Go to today');

  expect(await screen.findByText('Contract review')).toBeOnTheScreen();
});

it.each([
  ['recurring', 'This event repeats. Change or delete it in Salesforce.'],
  [
    'invitation',
    'You were invited to this event. Only its organizer can change it.',
  ],
])(
  'shows the reason in place of Save and Delete when readOnlyReason is %s',
  async (readOnlyReason, expectedText) => {
    await openCalendar(buildEvent({ readOnlyReason }));

    await pressText('Contract review');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/^(Save|Delete)$/)).toBeNull();
  },
);

it('shows the day that an event was moved to', async () => {
  const testApp = await openCalendar(buildEvent());
  await pressText('Contract review');
  await pressButton(/^Start date/);
  fireEvent.changeText(
    screen.getByLabelText('System date picker'),
    '2027-02-02',
  );
  await pressText('Done');

  await pressText('Save');
  await act(() => testApp.waitUntilSynced());

  expect(await screen.findByLabelText('Tue, Feb 2')).toBeSelected();
});

it('refuses an end before the start', async () => {
  await openCalendar(buildEvent());
  await pressText('Contract review');
  await pressButton(/^End time/);
  fireEvent.changeText(screen.getByLabelText('System time picker'), '09:00');
  await pressText('Done');

  await pressText('Save');

  expect(
    await screen.findByText('The end can’t be before the start.'),
  ).toBeOnTheScreen();
});
