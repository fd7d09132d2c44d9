import { createTestApp } from '../../../dev/testing/createTestApp';
import { getUserSettings } from '../settings/getUserSettings';
import { enableBackgroundLocation } from './enableBackgroundLocation';

describe('when foreground location is refused', () => {
  let testApp;
  let error;

  beforeEach(async () => {
    testApp = await createTestApp({ permissionState: 'denied' });
    testApp.permissions.store.setState({ grantsRequests: false });
    error = await enableBackgroundLocation(testApp.dependencies).catch(
      reason => reason,
    );
  });

  it('names the system option to choose', () => {
    expect(error.message).toContain('Allow all the time');
  });

  it('does not request background location', () => {
    expect(testApp.permissions.store.getState().states).toEqual({
      location: 'blocked',
    });
  });

  it('leaves bgLocation off', () => {
    expect(getUserSettings(testApp.dependencies).bgLocation).toBe(false);
  });
});
