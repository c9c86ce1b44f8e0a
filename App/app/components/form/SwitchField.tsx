import { Switch } from 'react-native-paper';

import type { Binding } from '@app/hooks/useForm';

import Row from '../Row';

interface Props extends Binding<boolean> {
  label: string;
  detail?: string;
}

export default function SwitchField({ label, detail, value, onChange }: Props) {
  return (
    <Row
      label={label}
      detail={detail}
      trailing={
        <Switch aria-label={label} value={value} onValueChange={onChange} />
      }
    />
  );
}
