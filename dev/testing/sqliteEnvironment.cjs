const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Provides SQLite to app tests. Jest's own module loader cannot load its WebAssembly build. */
module.exports = class SqliteEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { default: initializeSqlite } =
      await import('@sqlite.org/sqlite-wasm');
    SqliteEnvironment.sqlite ??= await initializeSqlite();
    this.global.sqlite3 = SqliteEnvironment.sqlite;
  }
};
