import Row from '@app/components/Row';
import Text from '@app/components/Text';
import { useFormat } from '@app/hooks/useFormat';

interface Props {
  label: string;
  amount: number;
}

export default function TotalRow({ label, amount }: Props) {
  const { money } = useFormat();
  return (
    <Row label={label} trailing={<Text size="title">{money(amount)}</Text>} />
  );
}
