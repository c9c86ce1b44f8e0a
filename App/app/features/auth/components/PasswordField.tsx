import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';

import { MIN_PASSWORD } from '@unbolt/data/auth/schema';

import TextField, { type FieldLook } from '@app/components/form/TextField';
import IconButton from '@app/components/IconButton';
import type { Binding } from '@app/hooks/useForm';

type Props = Partial<FieldLook> & Binding<string> & { isNew?: boolean };

export default function PasswordField({ isNew, ...field }: Props) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      label={t('auth.password')}
      placeholder={
        isNew ? t('auth.passwordRule', { limit: MIN_PASSWORD }) : undefined
      }
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isShown}
      trailing={
        <View style={styles.eye}>
          <IconButton
            icon={isShown ? mdiEyeOffOutline : mdiEyeOutline}
            ink="secondary"
            label={t(isShown ? 'auth.hide' : 'auth.show')}
            onPress={() => setIsShown(!isShown)}
          />
        </View>
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  eye: { marginTop: -22, marginRight: -10 },
});
