/** How each field of a record reads, on its card and in its history alike. */
export type FieldViews<Fields> = {
  [Field in keyof Fields]-?: {
    label: string;
    isCode?: boolean;
    /** Empty when there is nothing to show. */
    show(value: Fields[Field]): string | null | undefined;
  };
};

type Looks<Fields> = {
  [Field in keyof Fields]-?: Omit<FieldViews<Fields>[Field], 'label'>;
};

export const asText = { show: (value: string) => value };
export const asCode = { ...asText, isCode: true };

export function labelled<Fields>(
  labelOf: (field: keyof Fields) => string,
  looks: Looks<Fields>,
): FieldViews<Fields> {
  const fields = Object.keys(looks) as (keyof Fields)[];
  return Object.fromEntries(
    fields.map(field => [field, { ...looks[field], label: labelOf(field) }]),
  ) as FieldViews<Fields>;
}

/** Turns a record's field into a row for `Facts`. */
export const factsOf =
  <Fields>(views: FieldViews<Fields>, record: NoInfer<Fields>) =>
  (field: keyof Fields) => {
    const { show, ...look } = views[field];
    return { ...look, value: show(record[field]) };
  };
