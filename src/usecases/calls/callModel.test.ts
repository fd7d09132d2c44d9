import fc from 'fast-check';
import {
  buildContact,
  HOUR_MS,
  MINUTE_MS,
} from '../../../dev/testing/builders';
import { createTestApp } from '../../../dev/testing/createTestApp';
import { listPendingCalls } from '../../repositories/activityRepository';
import { signOut } from '../account/signOut';
import { skipActivity } from '../activities/skipActivity';
import { submitActivity } from '../activities/submitActivity';
import { updateUserSettings } from '../settings/updateUserSettings';
import { retryAllWrites } from '../sync/retryWrites';
import { excludeNumber } from './excludeNumber';

const KNOWN_NUMBER = '+12025550140';
const SHARED_NUMBER = '+12025550141';
const UNKNOWN_NUMBER = '+12025550142';
const HIDDEN_NUMBER = null;

const contacts = [KNOWN_NUMBER, SHARED_NUMBER, SHARED_NUMBER].map(phone =>
  buildContact({ phone }),
);

let testApp;
/** What the user has done and expects. Each call is identified by its duration. */
let model;

/** Ends the faults, and lets each countdown and retry run. */
async function flushWrites() {
  testApp.network.setOnline(true);
  testApp.backend.selectFault = () => undefined;
  await testApp.runBackgroundTaskAfter(10 * MINUTE_MS);
  await retryAllWrites(testApp.dependencies);
}

/** Answers the newest prompt, if there is one. */
async function answerPrompt(isExpectedInCrm, sendAnswer) {
  const prompt = (await listPendingCalls(testApp.database)).at(-1);
  if (prompt) {
    model.isExpectedByDuration.set(prompt.durationSec, isExpectedInCrm);
    await sendAnswer(prompt);
  }
}

const ACTIONS = {
  async makeCall({ phone, rowCount }) {
    const durationSec = 10 + model.isExpectedByDuration.size;
    const matches = model.crmNumbers.filter(number => number === phone);
    model.isExpectedByDuration.set(
      durationSec,
      model.autoLogCalls &&
        matches.length === 1 &&
        !model.excludedNumbers.has(phone),
    );
    const startedAt = testApp.clock.getNow();
    for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
      testApp.callLog.addCall({ phone, durationSec, startedAt });
      await testApp.runBackgroundTaskAfter(durationSec * 1000);
    }
  },
  saveCall: () =>
    answerPrompt(true, ({ id }) =>
      Promise.all([
        testApp.runBackgroundTaskAfter(10 * MINUTE_MS),
        submitActivity(testApp.dependencies, id, { contactId: contacts[0].id }),
      ]),
    ),
  skipCall: () =>
    answerPrompt(false, ({ id }) => skipActivity(testApp.dependencies, id)),
  async excludeNumber({ phone }) {
    if (phone === HIDDEN_NUMBER) {
      return;
    }
    for (const call of await listPendingCalls(testApp.database)) {
      if (call.phone === phone) {
        model.isExpectedByDuration.set(call.durationSec, false);
      }
    }
    model.excludedNumbers.add(phone);
    await excludeNumber(testApp.dependencies, phone);
  },
  async toggleAutoLog() {
    await testApp.runBackgroundTaskAfter(10 * MINUTE_MS);
    const autoLogCalls = !model.autoLogCalls;
    model.autoLogCalls = autoLogCalls;
    await updateUserSettings(testApp.dependencies, { autoLogCalls });
  },
  async addCrmContact() {
    const phone = UNKNOWN_NUMBER;
    model.crmNumbers.push(phone);
    testApp.account.putRecord('contact', buildContact({ phone }));
    await flushWrites();
  },
  advanceClock: ({ durationMs }) => testApp.runBackgroundTaskAfter(durationMs),
  setClockBack: ({ durationMs }) => testApp.runBackgroundTaskAfter(-durationMs),
  goOffline: () => testApp.network.setOnline(false),
  goOnline: () => testApp.network.setOnline(true),
  dropResponse: () => testApp.backend.failNext('dropResponse', /activities/),
  async restartApp() {
    testApp = await testApp.restart();
  },
  async signOutAndIn() {
    await flushWrites();
    // The account saves only the excluded numbers that the CRM has.
    if (!model.crmNumbers.includes(UNKNOWN_NUMBER)) {
      model.excludedNumbers.delete(UNKNOWN_NUMBER);
    }
    await signOut(testApp.dependencies);
    await testApp.signIn();
  },
};

const stepArbitrary = fc.record({
  actionName: fc.oneof(
    { weight: 1, arbitrary: fc.constant('makeCall') },
    { weight: 3, arbitrary: fc.constantFrom(...Object.keys(ACTIONS)) },
  ),
  phone: fc.constantFrom(
    KNOWN_NUMBER,
    SHARED_NUMBER,
    UNKNOWN_NUMBER,
    HIDDEN_NUMBER,
  ),
  /** Some dialers write a call to the log twice. */
  rowCount: fc.constantFrom(1, 2),
  durationMs: fc.constantFrom(MINUTE_MS, 11 * MINUTE_MS, 30 * HOUR_MS),
});

async function runSteps(steps) {
  testApp = await createTestApp({ contacts });
  model = {
    isExpectedByDuration: new Map(),
    crmNumbers: contacts.map(({ phones }) => phones[0].e164),
    excludedNumbers: new Set(),
    autoLogCalls: true,
  };
  for (const step of steps) {
    // No two calls start at the same time, even after the clock is set back.
    testApp.clock.advance(1);
    await ACTIONS[step.actionName](step);
    await testApp.waitUntilSynced();
  }
  await flushWrites();
}

it('logs each work call once and no other call, in any order of events', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
    async steps => {
      await runSteps(steps);

      const loggedDurations = testApp.account
        .listRecords('activity')
        .map(call => call.durationSec)
        .sort((first, second) => first - second);
      const expectedDurations = [...model.isExpectedByDuration]
        .filter(([, isExpected]) => isExpected)
        .map(([durationSec]) => durationSec);
      expect(loggedDurations).toEqual(expectedDurations);
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 15, unbiased: true });
});
