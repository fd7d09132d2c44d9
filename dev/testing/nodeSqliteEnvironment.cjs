const SqliteEnvironment = require('./sqliteEnvironment.cjs');

/** For a test that runs the app and the real server together. The server needs Node's builds of its packages. */
module.exports = class NodeSqliteEnvironment extends SqliteEnvironment {
  exportConditions() {
    return ['node'];
  }
};
