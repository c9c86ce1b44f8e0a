import Row from '@app/components/Row';
import Text from '@app/components/Text';
import { useFormat } from '@app/hooks/useFormat';

interface Props {
  label: string;
  detail?: string;
  amount: number;
}

export default function TotalRow({ amount, ...row }: Props) {
  const { money } = useFormat();
  return <Row {...row} trailing={<Text size="title">{money(amount)}</Text>} />;
}
