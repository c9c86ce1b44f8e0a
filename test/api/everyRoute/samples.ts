import { api, routeNames } from '@unbolt/data/api';
import { kindNames } from '@unbolt/data/records/kinds';
import { newId } from '@unbolt/data/records/record';

import { redAndBlue } from '../../support/photos';

export const SAMPLE_FILE = await redAndBlue().jpeg().toBuffer();
export const SAMPLE_TEXT = 'Sample';
export const SAMPLE_DAY = '2027-03-01';

export const memberRoutes = routeNames.filter(
  name => !['anyone', 'user'].includes(api[name].access),
);
export const isRead = name => api[name].method === 'GET';

/** A field gets the first of these that its schema takes. */
const plainValues = [
  ...[SAMPLE_TEXT, 100, 1, 0, true, {}, '1', 'item', 'RUB', 'Europe/Berlin'],
  ...[SAMPLE_DAY, '2030-01-01T00:00:00.000Z', '09:00', '+79141234567'],
  ...['name@example.com', 'https://example.com'],
];

const MAX_INPUTS = 40;

function oncePerSchema(compute) {
  const known = new Map();
  return schema => {
    if (!known.has(schema)) known.set(schema, compute(schema));
    return known.get(schema);
  };
}

const isOptional = oncePerSchema(schema => schema.safeParse(undefined).success);
const plainValueFor = oncePerSchema(schema =>
  plainValues.find(value => schema.safeParse(value).success),
);

/** Without the optional, nullable or default around it. */
const bare = schema =>
  schema.def.innerType ? bare(schema.def.innerType) : schema;

function childrenOf(schema) {
  const { shape, element, options, discriminator } = bare(schema).def;
  if (discriminator) return childrenOf(options[0]);
  return Object.entries(element ? [element] : (shape ?? {}));
}

/** Every field of a route's input, with nested ones as `lines.0.itemId`. */
export function fieldsOf(name) {
  const under = (schema, prefix) =>
    childrenOf(schema).flatMap(([key, child]) => [
      {
        path: prefix + key,
        schema: child,
        isId: bare(child).format === 'guid',
      },
      ...under(child, `${prefix}${key}.`),
    ]);
  return under(api[name].input, '');
}

/** The kind of record that an id field most likely names, by the field's name or its place in the URL. */
export function kindAt(name, path) {
  const field = path.replace(/\.0$/, '').split('.').at(-1).toLowerCase();
  const named = kindNames.find(kind =>
    new RegExp(`${kind.toLowerCase()}ids?$`).test(field),
  );
  const [collection] = api[name].path.split(`/:${path}`);
  const list = Object.values(api).find(route => route.path === collection);
  const listed = path === 'id' ? undefined : list?.follows?.at(-1);
  return named ?? list?.kind ?? listed ?? api[name].kind;
}

const product = lists =>
  lists.reduce(
    (rows, list) => rows.flatMap(row => list.map(value => [...row, value])),
    [[]],
  );

/**
 * Inputs for a route, in each combination of ids and of the choices that it
 * requires. They are valid, but for what `values` puts into them by path.
 */
export function inputsFor(
  name,
  { idsOf = () => [newId()], values = {}, including = [] } = {},
) {
  const wanted = [...Object.keys(values), ...including];
  const isWanted = path =>
    wanted.some(each => `${each}.`.startsWith(`${path}.`));

  function samples(schema, path) {
    if (path in values) return [values[path]];
    const { def, format, options } = bare(schema);
    if (format === 'guid') return idsOf(kindAt(name, path));
    if (def.type === 'enum') return isOptional(schema) ? [options[0]] : options;
    if (def.type === 'literal') return [def.values[0]];
    // These two keep a sample from archiving a record or turning a section off.
    if (def.type === 'boolean') return [false];
    if (def.element?.def.type === 'enum' && !(`${path}.0` in values)) {
      return [def.element.options];
    }
    if (def.element) return samples(def.element, `${path}.0`).map(one => [one]);
    if (def.shape || def.discriminator) {
      const entries = childrenOf(schema).flatMap(([key, child]) => {
        const at = path ? `${path}.${key}` : key;
        if (isOptional(child) && !isWanted(at)) return [];
        return [samples(child, at).map(value => [key, value])];
      });
      return product(entries).map(Object.fromEntries);
    }
    const value = plainValueFor(schema);
    if (value !== undefined || isOptional(schema)) return [value];
    throw new Error(
      `Add a value that suits ${path} of ${name} to plainValues.`,
    );
  }

  const all = samples(api[name].input, '');
  const step = Math.max(all.length / MAX_INPUTS, 1);
  return all.filter((_, index) => index % step < 1);
}

/** The least that a route takes; then a read with each filter, or a write with every field. */
export function variedInputsFor(name, options) {
  const plain = fieldsOf(name)
    .filter(({ path, isId }) => !isId && !/^(cursor|baseVersion)$/.test(path))
    .map(({ path }) => path);
  const sets = [[], ...(isRead(name) ? plain.map(path => [path]) : [plain])];
  const inputs = sets.flatMap(including =>
    inputsFor(name, { ...options, including }),
  );
  return [
    ...new Map(inputs.map(input => [JSON.stringify(input), input])).values(),
  ];
}
