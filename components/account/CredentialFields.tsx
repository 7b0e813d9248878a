import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../shared/Button';
import { FormTextField, type FormTextFieldProps } from '../shared/form/FormTextField';

export function EmailField<Values>(props: FormTextFieldProps<Values>): ReactNode {
  return (
    <FormTextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={props.form.run}
      {...props}
    />
  );
}

export function PasswordField<Values>(props: Omit<FormTextFieldProps<Values>, 'label'>): ReactNode {
  const { t } = useTranslation();
  const [isHidden, setIsHidden] = useState(true);
  return (
    <FormTextField
      label={t('account.password')}
      secureTextEntry={isHidden}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      onSubmitEditing={props.form.run}
      trailing={
        <Button
          variant="link"
          label={isHidden ? t('account.showPassword') : t('account.hidePassword')}
          onPress={() => setIsHidden(!isHidden)}
        />
      }
      {...props}
    />
  );
}
