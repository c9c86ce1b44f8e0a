import { StyleSheet } from 'react-native';

import type { Action } from '@app/components/Action';
import Button from '@app/components/Button';
import FailureBanner from '@app/components/FailureBanner';
import type { Form } from '@app/hooks/useForm';

interface Props {
  form: Pick<Form<object>, 'failure' | 'isSubmitting' | 'submit'>;
  label: string;
  other?: Action;
}

/** The foot of a form that comes before Home. */
export default function DoorwayButtons({ form, label, other }: Props) {
  return (
    <>
      <FailureBanner failure={form.failure} />
      <Button
        isPrimary
        label={label}
        isBusy={form.isSubmitting}
        onPress={form.submit}
        style={styles.submit}
      />
      {other && <Button isPlain isDisabled={form.isSubmitting} {...other} />}
    </>
  );
}

const styles = StyleSheet.create({ submit: { minHeight: 50 } });
