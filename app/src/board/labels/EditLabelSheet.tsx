import { hasLabel, labelSchema, replaceLabel, type LabelFields } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ColorChoices } from '../../components/ColorChoices';
import { usePrompts } from '../../components/Prompts';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useForm } from '../../hooks/useForm';
import { useSheetClosing } from '../../hooks/useKeptWords';
import { isolate } from '../../i18n/direction';
import { useBoardWrite } from '../useBoardWrite';

interface EditLabelSheetProps {
  projectId: string;
  label: LabelFields;
  others: LabelFields[];
  onClose: () => void;
}

export function EditLabelSheet({
  projectId,
  label: { name, color },
  others,
  onClose,
}: EditLabelSheetProps): ReactElement {
  const { t } = useTranslation(['board', 'common']);
  const { confirm } = usePrompts();
  const write = useBoardWrite(projectId);
  const replace = (next: LabelFields | null): void => {
    if (write(tables => replaceLabel(tables, name, next))) close();
  };
  const taken = others.map(other => other.name);
  const form = useForm({
    schema: labelSchema.refine(next => !hasLabel(taken, next.name), { path: ['name'] }),
    initialValues: { name, color },
    describeIssue: ({ code }) => (code === 'custom' ? t('labels.taken') : undefined),
    onSubmit: replace,
  });

  const remove = async (): Promise<void> => {
    const question = {
      title: t('deleteTitle', { name: isolate(name) }),
      message: t('labels.deleteMessage'),
      action: t('common:delete'),
      destructive: true,
    };
    if (await confirm(question)) replace(null);
  };

  const close = useSheetClosing(t('labels.edit'), form, onClose);
  return (
    <Sheet title={t('labels.edit')} hasUnsavedInput={form.dirty} onClose={close}>
      <TextField
        label={t('common:name')}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field('name')}
      />
      <ColorChoices color={form.values.color} onChange={chosen => form.set('color', chosen)} />
      <Button label={t('common:save')} onPress={form.submit} />
      <Button look="danger" label={t('labels.delete')} onPress={() => void remove()} />
    </Sheet>
  );
}
