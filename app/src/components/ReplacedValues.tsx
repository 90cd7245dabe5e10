import type { Guarded, ResourceName, UpdateOperation } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../services';
import { makeStyles } from '../theme/theme';
import { Button } from './Button';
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
  const write = (change: Pick<UpdateOperation, 'fields' | 'dismiss'>): void =>
    void workspace.write(scopeId, [{ action: 'update', resource, id: record.id, ...change }]);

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
            onPress={() => write({ fields: {}, dismiss: replacedAt })}
          />
          <Button
            label={t('replaced.restore')}
            onPress={() => write({ fields: { [field]: value } })}
          />
        </View>
      </View>
    ));
}

const useStyles = makeStyles(({ palette }) => ({
  offer: { gap: 8, padding: 16, borderRadius: 20, backgroundColor: palette.peach.fill },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 10 },
}));
