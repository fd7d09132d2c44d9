import { version } from '../../package.json';

export const APP_VERSION = version;

/** The server that release builds use. Set it before building a release. */
export const API_URL = 'https://api.afterdial.example';
