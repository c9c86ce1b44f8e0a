import { Linking, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiEmailOutline, mdiPhoneOutline } from '@mdi/js';

import { dialledAs, numbersIn } from '@unbolt/data/customers/dialling';
import { isEmail } from '@unbolt/data/storefront/schema';

import IconButton from '@app/components/IconButton';
import { useChoiceMenu } from '@app/components/prompts/useChoiceMenu';
import Row from '@app/components/Row';
import { useNotices } from '@app/data/hooks/useNotices';

import { useDial } from '../hooks/useDial';

const LONGEST_EXTENSION = 4;

// A buyer may have typed it, so it must not be able to add to the link.
const mailLink = (email: string) =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;

/** An email or a phone field, with a button that writes to it or calls it. */
export default function ContactRow({ contact }: { contact: string }) {
  const { t } = useTranslation();
  const { tell } = useNotices();
  const { oneOf } = useChoiceMenu();
  const dial = useDial();
  const numbers = numbersIn(contact)
    .map(dialledAs)
    .filter(number => number.length > LONGEST_EXTENSION);
  const { onPress, ...look } = isEmail(contact)
    ? {
        label: t('customers.write'),
        icon: mdiEmailOutline,
        onPress: () =>
          Linking.openURL(mailLink(contact)).catch(() =>
            tell(t('customers.noMailApp')),
          ),
      }
    : {
        label: t('customers.call'),
        icon: mdiPhoneOutline,
        onPress: oneOf(
          numbers.map(number => ({
            label: number,
            onPress: () => dial(number),
          })),
        ),
      };
  return (
    <Row
      label={contact}
      trailing={
        onPress && (
          <View style={styles.button}>
            <IconButton {...look} onPress={onPress} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ button: { margin: -9 } });
