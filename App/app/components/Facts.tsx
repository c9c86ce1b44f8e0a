import Group from './Group';
import Row, { type RowProps } from './Row';

interface Props {
  caption?: string;
  facts: readonly (RowProps | false | null | undefined)[];
}

/** A card's fields. Those without a value are left out. */
export default function Facts({ caption, facts }: Props) {
  return (
    <Group caption={caption}>
      {facts.map(
        fact =>
          fact &&
          (fact.value ?? '') !== '' && <Row key={fact.label} {...fact} />,
      )}
    </Group>
  );
}
