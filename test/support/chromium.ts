import which from 'which';

const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap(
  name => which.sync(name, { nothrow: true }) ?? [],
);

const executablePath = process.env.CHROMIUM_PATH ?? onPath[0];
if (!executablePath) {
  throw new Error('Put Chromium on the PATH, or set CHROMIUM_PATH to it.');
}

/** The installed Chromium, kept from calling home. */
export const launchOptions = {
  executablePath,
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};
