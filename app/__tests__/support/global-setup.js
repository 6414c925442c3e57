const { startHost } = require('../../../dev/test/support/host-client');

module.exports = async () => {
  globalThis.stopHost = await startHost();
};
