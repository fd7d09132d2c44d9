export interface Dialer {
  /**
   * Opens the system dialer. A comma in `dialString` is a pause. On iOS it resolves when the dial
   * confirmation closes, to false if the user cancelled. True does not guarantee a call.
   */
  openDialer(dialString: string): Promise<boolean>;
}
