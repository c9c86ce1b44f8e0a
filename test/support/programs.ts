import { execFile } from 'node:child_process';

/** Starts one of the server's programs. `ended` gives its exit code and output. */
export function startProgram(program, words, { input = '', ...settings } = {}) {
  let child;
  const ended = new Promise(resolve => {
    const script = `packages/server/bin/${program}.ts`;
    child = execFile(
      process.execPath,
      ['--no-warnings', '--import', 'tsx', script, ...words],
      { env: { ...process.env, ...settings } },
      (_, stdout, stderr) => resolve({ code: child.exitCode, stdout, stderr }),
    );
    child.stdin.end(input);
  });
  let said = '';
  child.stdout.on('data', text => (said += text));
  return { child, ended, said: () => said };
}
