module.exports = () => globalThis.stopHost();
