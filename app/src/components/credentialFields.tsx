import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function EmailField(props: Partial<TextFieldProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function CodeField(props: Partial<TextFieldProps>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField label={t('code')} inputMode="numeric" autoComplete="one-time-code" {...props} />
  );
}

export function PasswordField(props: Partial<TextFieldProps>): ReactElement {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      label={t('password')}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isShown ? 'eye-off-outline' : 'eye-outline'}
          color="greyText"
          label={isShown ? t('hide') : t('show')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
