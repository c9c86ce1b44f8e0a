// Loaded into a server under test, which it lets say how much memory it holds.
import process from 'node:process';

process.on('message', () => {
  globalThis.gc();
  process.send(process.memoryUsage());
});
// The server must not outlive a test run that was itself killed.
process.on('disconnect', () => process.exit(1));
