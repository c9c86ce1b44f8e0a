const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async () => {
  const server = fork(`${__dirname}/serveDemoYard.ts`, {
    execArgv: ['--import=tsx'],
  });
  const ended = once(server, 'exit');
  const [yard] = await Promise.race([once(server, 'message'), ended]);
  if (!yard?.url) throw new Error('The demo yard’s server did not start.');

  process.env.DEMO_YARD = JSON.stringify(yard);
  globalThis.stopDemoYard = () => {
    server.disconnect();
    return ended;
  };
};
