import { version } from '../../package.json';

export const APP_VERSION = version;

/** The server that release builds use. Set it before building a release. */
export const API_URL = 'https://api.afterdial.example';

/** Both stores require these two pages. Set them before building a release. */
export const TERMS_OF_USE_URL = 'https://afterdial.example/terms';
export const PRIVACY_POLICY_URL = 'https://afterdial.example/privacy';

/** The product ids of the monthly subscriptions, which are the same in both stores. */
export const PLAN_IDS = ['com.afterdial.app.monthly'];
