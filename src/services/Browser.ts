export interface Browser {
  /** The URL at which an OAuth sign-in returns to the app. */
  authReturnUrl: string;
  /** Resolves the query parameters of the return URL, or null when the user closes the browser. */
  openAuthSession(url: string): Promise<URLSearchParams | null>;
  openUrl(url: string): Promise<void>;
}
