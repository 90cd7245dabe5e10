import { newPinSchema, PIN_DIGITS } from '@corkloom/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useForm } from '../../hooks/useForm';
import { SecretField } from './SecretField';

interface NewPinSheetProps {
  reason: string;
  onChoose: (pin: string) => Promise<void>;
  onClose: () => void;
}

export function NewPinSheet({ reason, onChoose, onClose }: NewPinSheetProps): ReactElement {
  const { t } = useTranslation('site');
  const repeated = useRef<TextInput>(null);
  const rule = t('clientView.pin.rule', PIN_DIGITS);
  const form = useForm({
    schema: newPinSchema,
    initialValues: { pin: '', repeated: '' },
    describeIssue: ({ code }) => (code === 'custom' ? t('clientView.pin.differs') : rule),
    onSubmit: ({ pin }) => onChoose(pin),
  });
  return (
    <Sheet title={t('clientView.pin.choose')} onClose={onClose}>
      <Text type="small" color="softText">
        {reason}
      </Text>
      <SecretField
        autoFocus
        inputMode="numeric"
        label={t('clientView.pin.label')}
        hint={rule}
        onSubmitEditing={() => repeated.current?.focus()}
        {...form.secretField('pin')}
      />
      <SecretField
        ref={repeated}
        inputMode="numeric"
        label={t('clientView.pin.repeat')}
        onSubmitEditing={form.submit}
        {...form.secretField('repeated')}
      />
      <Button label={t('clientView.open')} busy={form.isSubmitting} onPress={form.submit} />
    </Sheet>
  );
}
