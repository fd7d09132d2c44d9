export interface Dialer {
  /** Opens the system dialer, where the user can still cancel. A comma in `dialString` is a pause. */
  openDialer(dialString: string): Promise<void>;
}
