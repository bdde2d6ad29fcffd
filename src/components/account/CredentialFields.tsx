import { useState } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';

import {
  type AuthMode,
  type Credentials,
  MIN_PASSWORD_LENGTH,
} from '../../domain/account/credentialSchemas';
import { useTranslation } from '../../hooks/useTranslation';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials>;
  mode: AuthMode;
  onSubmit: () => void;
}

export function CredentialFields({ form, mode, onSubmit }: CredentialFieldsProps) {
  const { t } = useTranslation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const passwordRule = t(`account.${mode}.passwordRule`, { minimum: MIN_PASSWORD_LENGTH });
  return (
    <>
      <Controller
        control={form.control}
        name="email"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label={t('account.email')}
            value={value}
            onChangeText={onChange}
            error={fieldState.error && t('account.authError.invalidEmail')}
            inputMode="email"
            autoComplete="email"
            textContentType="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
            testID="account-email"
          />
        )}
      />
      <Controller
        control={form.control}
        name="password"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label={t('account.password')}
            value={value}
            onChangeText={onChange}
            hint={mode === 'signUp' && !fieldState.error ? passwordRule : undefined}
            error={fieldState.error && passwordRule}
            secureTextEntry={!isPasswordVisible}
            autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            onSubmitEditing={onSubmit}
            trailing={
              <IconButton
                variant="plain"
                icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
                label={t(isPasswordVisible ? 'account.hidePassword' : 'account.showPassword')}
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            }
            testID="account-password"
          />
        )}
      />
    </>
  );
}
