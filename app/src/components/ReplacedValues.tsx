import { invertChanges, type Guarded, type Operation, type ResourceName } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useServices } from '../services';
import type { WriteResult } from '../sync/Outbox';
import { makeStyles } from '../theme/theme';
import { Button } from './Button';
import { usePrompts } from './Prompts';
import { Text } from './Text';

interface ReplacedValuesProps {
  scopeId: string;
  resource: ResourceName;
  record: Guarded & { id: string };
  field: string;
  /** Words a value that is not text. */
  describe?: (value: never) => string;
}

/** Offers back what was in a field before someone overwrote it without having seen it. */
export function ReplacedValues({
  scopeId,
  resource,
  record,
  field,
  describe = String,
}: ReplacedValuesProps): ReactElement[] {
  const styles = useStyles();
  const { t } = useTranslation();
  const { workspace } = useServices();
  const { toast } = usePrompts();
  const target = { action: 'update', resource, id: record.id } as const;
  const write = (operations: Operation[]): WriteResult => {
    // A field that has the caret goes on showing what was typed in it.
    Keyboard.dismiss();
    return workspace.write(scopeId, operations);
  };

  const restore = (value: unknown): void => {
    const result = write([{ ...target, fields: { [field]: value } }]);
    if (!result.ok || !result.before[resource][record.id]) return;
    const undo = invertChanges(result.before, result.changes);
    toast(t('replaced.restored'), { label: t('undo'), onPress: () => write(undo) });
  };

  return record.replaced
    .filter(kept => kept.field === field)
    .map(({ value, replacedAt }) => (
      <View key={replacedAt} role="group" aria-label={t('replaced.title')} style={styles.offer}>
        <Text type="label">{t('replaced.title')}</Text>
        <Text type="small" selectable>
          {describe(value as never)}
        </Text>
        <View style={styles.buttons}>
          <Button
            look="bare"
            label={t('replaced.dismiss')}
            onPress={() => write([{ ...target, fields: {}, dismiss: replacedAt }])}
          />
          <Button label={t('replaced.restore')} onPress={() => restore(value)} />
        </View>
      </View>
    ));
}

const useStyles = makeStyles(({ palette }) => ({
  offer: { gap: 8, padding: 16, borderRadius: 20, backgroundColor: palette.peach.fill },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 10 },
}));
