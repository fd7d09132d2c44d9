import fc from 'fast-check';

const ACTION_WEIGHTS = {
  createInApp: 3,
  editInApp: 8,
  deleteInApp: 1,
  createInCrm: 1,
  editInCrm: 4,
  deleteInCrm: 1,
  goOffline: 2,
  goOnlineAndSync: 4,
  dropServerResponse: 3,
  dropCrmResponse: 3,
};

const dayArbitrary = fc
  .integer({ min: 10, max: 28 })
  .map(day => `2040-02-${day}`);

/** Generates one step of the convergence test. Each action reads only the values that it needs. */
export const syncStepArbitrary = fc.record({
  actionName: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({
      weight,
      arbitrary: fc.constant(name),
    })),
  ),
  type: fc.constantFrom('task', 'event'),
  recordIndex: fc.nat(5),
  changesByType: fc.record({
    task: fc.oneof(
      dayArbitrary.map(dueDate => ({ dueDate })),
      fc.record({ priority: fc.constantFrom('low', 'normal', 'high') }),
      fc.record({ status: fc.constantFrom('open', 'done') }),
    ),
    event: fc.oneof(
      fc.nat(99).map(roomNumber => ({ location: `Room ${roomNumber}` })),
      dayArbitrary.map(day => ({ isAllDay: true, start: day, end: day })),
      dayArbitrary.map(day => ({
        isAllDay: false,
        start: `${day}T17:00:00.000Z`,
        end: `${day}T18:00:00.000Z`,
      })),
    ),
  }),
  method: fc.constantFrom('PATCH', 'POST', 'DELETE', 'GET'),
  /** With 0, the next step starts while this one's requests and jobs are in progress. */
  pauseMinutes: fc.constantFrom(0, 0.1, 2),
});
