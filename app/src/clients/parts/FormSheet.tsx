import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormFailure } from '../../components/FormFailure';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheetClosing, type UnsavedWords } from '../../hooks/useKeptWords';

interface FormSheetProps extends PropsWithChildren {
  title: string;
  form: UnsavedWords & { dirty: boolean; failure: unknown; submit: () => void };
  /** A button beside Save. */
  secondary?: ReactNode;
  /** Tells whether the record has gone. */
  onDelete?: () => Promise<boolean> | boolean;
  onClose: () => void;
}

export function FormSheet(props: FormSheetProps): ReactElement {
  const { title, form, secondary, onDelete, onClose, children } = props;
  const { t } = useTranslation();
  const close = useSheetClosing(title, form, onClose);
  const remove = async (): Promise<void> => {
    if (await onDelete?.()) close();
  };
  return (
    <Sheet title={title} hasUnsavedInput={form.dirty} onClose={close}>
      {children}
      <FormFailure form={form} />
      <View style={styles.line}>
        {onDelete && (
          <IconButton
            look="well"
            size={48}
            icon="trash-can-outline"
            color="red"
            label={t('delete')}
            tooltipSide="above"
            onPress={() => void remove()}
          />
        )}
        {secondary}
        <Button label={t('save')} style={styles.growing} onPress={form.submit} />
      </View>
    </Sheet>
  );
}

/** A label with its pills or chips at the far end. */
export function FormLine({
  label,
  error,
  children,
}: PropsWithChildren<{ label: string; error?: string }>): ReactElement {
  return (
    <View style={styles.close}>
      <View style={styles.line}>
        <Text style={styles.growing}>{label}</Text>
        {children}
      </View>
      {error && (
        <Text type="caption" color="red" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  close: { marginVertical: -6 },
  growing: { flexGrow: 1 },
});
