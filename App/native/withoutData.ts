const KIND = /^[A-Za-z]{0,40}(Error|Exception)$/;
/** A line of a Hermes stack: the function, then the bundle's name and a place in it. */
const FRAME =
  /^ +at ([\w$.?]+) \((?:address at )?(?:.*\/)?([\w.]+bundle:\d+:\d+)\)$/;

/**
 * What may leave the device: the kind of error, and where in our code it arose. A message can
 * quote a token, a signed link or anything that a user typed, and no pattern can tell a name.
 */
export function withoutData(thrown: unknown): Error {
  const { name, message, stack } =
    thrown instanceof Error ? thrown : { name: 'NotAnError' };
  const kind = KIND.test(name) ? name : 'Error';
  const frames = String(stack)
    .replace(String(message), '')
    .split('\n')
    .flatMap(line => {
      const [, caller, place] = FRAME.exec(line) ?? [];
      return place ? `    at ${caller} (${place})` : [];
    });
  return Object.assign(new Error(kind), {
    stack: [`Error: ${kind}`, ...frames].join('\n'),
  });
}
