import { randomUUID } from 'node:crypto';
import type { Activity, ActivityFields, CrmType } from '@afterdial/contracts';
import { isAxiosError } from 'axios';
import { ApiUser } from '../testing/ApiUser.ts';
import { connectCrm } from '../testing/connectCrm.ts';
import { waitUntil } from '../testing/waitUntil.ts';
import type { Cluster } from './startCluster.ts';

/** One user and their phone, which repeats a write until a server has accepted it. */
export class SimulatedRep {
  private readonly user: ApiUser;
  private readonly activitiesById = new Map<string, Activity>();
  private cursor = 0;
  private contactId: string | null = null;

  constructor(
    cluster: Cluster,
    readonly crmType: CrmType,
    readonly plannedActivities: ActivityFields[],
    private readonly countEvent: (eventName: string) => void,
  ) {
    this.user = new ApiUser({ ...cluster, apiUrl: cluster.getNextApiUrl() });
    this.user.http.interceptors.request.use(config => ({
      ...config,
      // Each process has its own redirect URI, so an OAuth flow must stay on one.
      baseURL: config.url?.startsWith('/crm/')
        ? cluster.getNewerApiUrl()
        : cluster.getNextApiUrl(),
    }));
  }

  async signInAndConnect(): Promise<void> {
    await this.user.signIn();
    const result = await connectCrm(this.user, this.crmType);
    const [contact] = (await this.user.waitUntilIdle()).contacts;
    if (!contact) {
      throw new Error(
        `Connecting ${this.crmType} returned ${JSON.stringify(result)} and pulled no contact`,
      );
    }
    this.contactId = contact.id;
  }

  async sendActivities(): Promise<void> {
    for (const fields of this.plannedActivities) {
      const id = randomUUID();
      await waitUntil(() => this.postActivity(id, fields));
    }
  }

  /** Syncs, then does what the app would ask of its user: reconnect, or retry after the last attempt. */
  async runSyncCycle(): Promise<void> {
    const { account, activities, cursor } = await this.user.getSyncPage(
      this.cursor,
    );
    this.cursor = cursor;
    for (const activity of activities) {
      this.activitiesById.set(activity.id, activity);
      if (activity.logState === 'failed' && !activity.nextAttemptAt) {
        this.countEvent(`${this.crmType}.manualRetry`);
        await this.user.http.post('/retry', { recordId: activity.id });
      }
    }
    if (account.connection?.status === 'needsReauth') {
      this.countEvent(`${this.crmType}.reconnect`);
      await connectCrm(this.user, this.crmType);
    }
    await this.user.http.post('/crm/pull', {});
  }

  countLoggedActivities(): number {
    return [...this.activitiesById.values()].filter(
      ({ logState }) => logState === 'logged',
    ).length;
  }

  /** Returns whether a server has accepted the activity. */
  private async postActivity(
    id: string,
    fields: ActivityFields,
  ): Promise<boolean> {
    try {
      const response = await this.user.postRecord(
        'activity',
        { ...fields, contactId: this.contactId },
        id,
      );
      return response.status === 202;
    } catch (error) {
      if (isAxiosError(error)) {
        return false;
      }
      throw error;
    }
  }
}
