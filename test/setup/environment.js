const { TestEnvironment } = require('jest-environment-node');

const { loadSqliteModule } = require('../fakes/sqliteModule');

/** Provides the two things that Jest's sandbox cannot reach: `import()` and the real `process.env`. */
module.exports = class AppTestEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.sqliteModule = await loadSqliteModule();
    this.global.setProcessTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  // A worker reports a failure as JSON. If the error held a bigint or a circular reference, the
  // serialization error would replace the report.
  handleTestEvent({ error }) {
    if (error?.message) {
      Reflect.defineProperty(error, 'toJSON', { value: () => ({ message: error.message }) });
    }
  }
};
