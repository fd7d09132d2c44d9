import type { Activity } from '@afterdial/contracts';

/** An activity with the values that exist only on the phone, while it is pending. */
export interface LocalActivity extends Activity {
  /** When it logs itself. A pending activity without this time waits under To review. */
  autoLogAt?: string | null;
  promptedAt?: string | null;
  /** The extension that was dialed after `phone`. */
  phoneExtension?: string | null;
}

export interface FeedActivity extends LocalActivity {
  contactName: string | null;
  contactCompany: string | null;
}
