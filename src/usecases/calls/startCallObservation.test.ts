import { buildContact, DAY_MS } from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { listPendingCalls } from '../../repositories/activityRepository';
import { skipActivity } from '../activities/skipActivity';
import { startForegroundWork } from '../app/startForegroundWork';
import { updateUserSettings } from '../settings/updateUserSettings';
import { dialContact } from './dialContact';
import { startCallObservation } from './startCallObservation';

const phone = '+12025550142';
const contact = buildContact({ phone });
const colleague = buildContact({ phone, firstName: 'Noor' });
let testApp;
let stopObservation;

beforeEach(async () => {
  testApp = await createTestApp({
    contacts: [contact, colleague],
    platform: 'ios',
  });
  stopObservation = startCallObservation(testApp.dependencies);
  await advanceSeconds(10);
});
afterEach(() => stopObservation());

const listSentCalls = () => testApp.account.listRecords('activity');

// The fakes do no I/O, so all work that waits for no timer ends within one turn of the event loop.
const flushPromises = () => new Promise(resolve => setImmediate(resolve));

async function advanceSeconds(durationSec) {
  await flushPromises();
  testApp.clock.advance(durationSec * 1000);
  await flushPromises();
}

async function setAppState(state) {
  testApp.lifecycle.setState(state);
  await flushPromises();
}

/** Taps Call on the contact, and closes iOS's confirmation after `confirmationSec`. */
async function dialInApp({ isConfirmed = true, confirmationSec = 5 } = {}) {
  const dial = dialContact(testApp.dependencies, contact.id, contact.phones[0]);
  await setAppState('inactive');
  await advanceSeconds(confirmationSec);
  await testApp.dialer.closeConfirmation(isConfirmed);
  await dial;
  await setAppState('active');
}

async function connectCall(direction) {
  const call = testApp.callObserver.startCall(direction);
  await advanceSeconds(5);
  call.connect();
  return call;
}

async function completeCall(direction, durationSec = 120) {
  const call = await connectCall(direction);
  await advanceSeconds(durationSec);
  call.end();
  await flushPromises();
}

it('binds a dialed call to its contact, although the number is shared', async () => {
  await dialInApp();

  await completeCall('out');

  expect(await listPendingCalls(testApp.database)).toMatchObject([
    { contactId: contact.id, phone, direction: 'out', durationSec: 120 },
  ]);
});

it('binds a call whose confirmation stayed open for five minutes', async () => {
  await dialInApp({ confirmationSec: 300 });

  await completeCall('out');

  expect(await listPendingCalls(testApp.database)).toMatchObject([
    { contactId: contact.id, autoLogAt: expect.any(String) },
  ]);
});

it.each([6, 120])(
  'holds a call that starts %i seconds after the confirmation for review',
  async delaySec => {
    await dialInApp();
    await advanceSeconds(delaySec);

    await completeCall('out');

    expect(await listPendingCalls(testApp.database)).toMatchObject([
      { contactId: contact.id, autoLogAt: null },
    ]);
  },
);

it('holds a call that started 6 seconds before the confirmation for review', async () => {
  const dial = dialContact(testApp.dependencies, contact.id, contact.phones[0]);
  const call = testApp.callObserver.startCall('out');
  await advanceSeconds(6);
  await testApp.dialer.closeConfirmation(true);
  await dial;

  call.end();
  await flushPromises();

  expect(await listPendingCalls(testApp.database)).toMatchObject([
    { autoLogAt: null },
  ]);
});

it('leaves the duration and outcome empty when the call ended during suspension', async () => {
  await dialInApp();
  const call = await connectCall('out');
  testApp.callObserver.suspendApp();
  call.end();
  await advanceSeconds(3600);

  testApp.callObserver.resumeApp();
  await flushPromises();

  expect(await listPendingCalls(testApp.database)).toMatchObject([
    { contactId: contact.id, durationSec: null, outcome: null },
  ]);
});

it.each([0, 4])(
  'captures a call that the previous process missed at a launch %i days later',
  async dayCount => {
    await dialInApp();
    stopObservation();
    await completeCall('out');

    testApp.clock.advance(dayCount * DAY_MS);
    testApp = await testApp.restart();
    stopObservation = startForegroundWork(testApp.dependencies);
    await flushPromises();

    expect(await listPendingCalls(testApp.database)).toMatchObject([
      { contactId: contact.id },
    ]);
  },
);

describe('a call made outside the app', () => {
  it('is not stored after a cancelled dial', async () => {
    await dialInApp({ isConfirmed: false });
    await advanceSeconds(2);

    await completeCall('out');

    expect(await listPendingCalls(testApp.database)).toEqual([]);
  });

  it('is not stored over two minutes after a dial that placed no call', async () => {
    await dialInApp();
    await advanceSeconds(121);

    await completeCall('out');

    expect(await listPendingCalls(testApp.database)).toEqual([]);
  });

  it('is not stored straight after a dialed call', async () => {
    await dialInApp();
    await completeCall('out', 10);

    await completeCall('out', 300);

    expect(await listPendingCalls(testApp.database)).toMatchObject([
      { durationSec: 10 },
    ]);
  });

  it('is not stored during a dialed call', async () => {
    await dialInApp();
    await connectCall('out');

    await completeCall('out');

    expect(await listPendingCalls(testApp.database)).toEqual([]);
  });
});

describe('an incoming call', () => {
  it('has no contact, even straight after a dial', async () => {
    await dialInApp();

    await completeCall('in', 240);

    expect(await listPendingCalls(testApp.database)).toMatchObject([
      { contactId: null, phone: null, direction: 'in', durationSec: 240 },
    ]);
  });

  it('is not sent when the user leaves the app', async () => {
    await completeCall('in');

    await setAppState('background');

    expect(testApp.backend.requests).toEqual([]);
  });
});

describe('the prompt of a dialed call', () => {
  beforeEach(async () => {
    await dialInApp();
    await completeCall('out');
  });

  it('is logged before the background time ends', async () => {
    const tasks = [];
    testApp.backgroundTime.runBeforeSuspension = async work =>
      tasks.push(work());

    testApp.lifecycle.setState('background');
    await Promise.all(tasks);

    expect(listSentCalls()).toMatchObject([{ durationSec: 120 }]);
  });

  it('stays open while a system dialog covers the app', async () => {
    await setAppState('inactive');

    await advanceSeconds(30);

    expect(listSentCalls()).toEqual([]);
  });

  it('is not logged on leaving when it was skipped', async () => {
    const [call] = await listPendingCalls(testApp.database);
    await skipActivity(testApp.dependencies, call.id);

    await setAppState('background');

    expect(listSentCalls()).toEqual([]);
  });

  it('is not logged on leaving when automatic logging is off', async () => {
    await updateUserSettings(testApp.dependencies, { autoLogCalls: false });

    await setAppState('background');

    expect(listSentCalls()).toEqual([]);
  });
});

describe('a dialed call with the app in the background', () => {
  let call;
  const listNotificationTitles = () =>
    testApp.notifications.store.getState().shown.map(({ title }) => title);

  beforeEach(async () => {
    await dialInApp();
    call = await connectCall('out');
    await setAppState('background');
    await advanceSeconds(15);
  });

  it('shows a reminder while it lasts', () => {
    expect(listNotificationTitles()).toEqual(['Log this call']);
  });

  it('replaces the reminder with the prompt when it ends', async () => {
    call.end();

    await advanceSeconds(5);

    expect(listNotificationTitles()).toEqual(['Call with Priya Raman']);
  });

  it('is logged when the phone stays locked after it', async () => {
    call.end();

    await advanceSeconds(5);

    expect(listSentCalls()).toMatchObject([{ durationSec: 15 }]);
  });

  it('waits for the user when iOS returns to the app after it', async () => {
    call.end();
    await advanceSeconds(2);

    await setAppState('active');
    await advanceSeconds(5);

    expect(listSentCalls()).toEqual([]);
  });
});
