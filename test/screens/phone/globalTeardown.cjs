module.exports = () => globalThis.stopDemoYard();
