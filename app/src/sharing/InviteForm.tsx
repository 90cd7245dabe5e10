import { inviteSchema } from '@corkloom/core';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isRefusal } from '../api/ApiClient';
import { Button } from '../components/Button';
import { EmailField } from '../components/credentialFields';
import { FormFailure } from '../components/FormFailure';
import { useForm } from '../hooks/useForm';
import { useLayoutClass } from '../hooks/useLayoutClass';
import { isolate } from '../i18n/direction';
import type { SharingState } from './useSharing';

interface InviteFormProps {
  sharing: SharingState;
  /** The address of the last invite. */
  sentTo?: string;
  onSent: (email: string) => void;
  onTyped: (words: string) => void;
}

export function InviteForm({ sharing, sentTo, onSent, onTyped }: InviteFormProps): ReactElement {
  const { t } = useTranslation('sharing');
  const { isWide } = useLayoutClass();
  const [objection, setObjection] = useState<string>();
  const form = useForm({
    schema: inviteSchema,
    initialValues: { email: '' },
    onSubmit: async ({ email }) => {
      try {
        await sharing.request('POST', 'members', { email });
        onSent(email);
      } catch (error) {
        if (isRefusal(error, 'already_member')) setObjection(t('invite.already'));
        else if (isRefusal(error, 'rate_limited')) setObjection(t('invite.tooMany'));
        else throw error;
      }
    },
  });
  const field = form.field('email');

  useEffect(() => onTyped(form.words), [onTyped, form.words]);

  return (
    <View style={styles.form}>
      <EmailField
        value={field.value}
        error={objection ?? field.error}
        hint={sentTo ? t('invite.sent', { email: isolate(sentTo) }) : t('invite.hint')}
        autoFocus={isWide}
        autoComplete="off"
        enterKeyHint="send"
        onChangeText={text => {
          setObjection(undefined);
          field.onChangeText(text);
        }}
        onSubmitEditing={form.submit}
      />
      <FormFailure form={form} />
      <Button
        label={t('invite.action')}
        busy={form.isSubmitting}
        disabled={sharing.isOffline}
        onPress={form.submit}
      />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: 12 } });
