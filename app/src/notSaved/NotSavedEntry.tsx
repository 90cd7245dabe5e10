import { dayField, formatMoney } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { usePrompts } from '../components/Prompts';
import { Text } from '../components/Text';
import { useCopy } from '../hooks/useCopy';
import { useMoment } from '../i18n/useMoment';
import { useServices } from '../services';
import { useAppSelector } from '../store/hooks';
import { isUpload, type QueuedWrite } from '../store/queueSlice';
import { selectProject, selectUser } from '../store/selectors';
import { obstacleToRetry } from '../sync/retries';
import { makeStyles } from '../theme/theme';
import { UnsentFile } from './UnsentFile';
import { wordsIn } from './wordsIn';

/** A refused write and those that depend on it: why, what was typed, and what can be done. */
export function NotSavedEntry({ writes }: { writes: QueuedWrite[] }): ReactElement | null {
  const styles = useStyles();
  const { t, i18n } = useTranslation(['sync', 'common']);
  const { workspace } = useServices();
  const { confirm } = usePrompts();
  const copy = useCopy();
  const toMoment = useMoment();
  const [first] = writes;
  const isGuest = useAppSelector(state => {
    const project = first && selectProject(state, first.placeId);
    return !!project && project.ownerId !== selectUser(state)?.id;
  });
  const obstacle = useAppSelector(state => first?.refusal && obstacleToRetry(state, first.refusal));
  if (!first?.refusal) return null;

  const { code, limit, groupId } = first.refusal;
  const words = wordsIn(writes, {
    money: money => formatMoney(money, i18n.language),
    date: (field, value) =>
      t(`notSaved.dates.${field}`, {
        date: toMoment(value).format(dayField.safeParse(value).success ? 'LL' : 'LLL'),
      }),
  });
  const uploads = writes.filter(isUpload);
  const recordIds = new Set(writes.flatMap(({ operations }) => operations.map(({ id }) => id)));
  const count = recordIds.size || uploads.length || 1;
  const ownReason = limit === 'storage' ? limit : code;
  const isUnsavedPhoto = code === 'unfinished' && uploads.length > 0;
  const reason = obstacle ?? (limit && isGuest ? 'ownersPlan' : ownReason);
  const discard = async (): Promise<void> => {
    const question = {
      title: t('notSaved.discardTitle'),
      message: t('notSaved.discardMessage'),
      action: t('common:discard.action'),
      destructive: true,
    };
    if (await confirm(question)) workspace.discard(groupId);
  };

  return (
    <View role="group" aria-label={first.title} style={styles.entry}>
      <View>
        <Text type="heading">{first.title}</Text>
        <Text
          type="caption"
          color="greyText"
        >{`${t('notSaved.items', { count })} · ${toMoment(first.order).calendar()}`}</Text>
      </View>
      <View style={styles.row}>
        <Icon name="alert-circle-outline" size={20} color="red" />
        <Text type="small" color="red" style={styles.reason}>
          {t(`reasons.${isUnsavedPhoto ? 'unfinishedPhoto' : reason}`, {
            defaultValue: t('reasons.invalid'),
          })}
        </Text>
      </View>
      {uploads.map(({ id, upload }) => (
        <UnsentFile key={id} path={id} {...upload} />
      ))}
      {words !== '' && (
        <Text type="small" selectable numberOfLines={6} style={styles.words}>
          {words}
        </Text>
      )}
      <View style={[styles.row, styles.buttons]}>
        {!obstacle && (
          <Button
            style={styles.button}
            label={t('common:retry')}
            onPress={() => workspace.retry(groupId)}
          />
        )}
        {words !== '' && (
          <Button
            look="well"
            style={styles.button}
            label={t('common:copy')}
            onPress={() => copy(words)}
          />
        )}
        <Button
          look="danger"
          style={styles.button}
          label={t('common:discard.action')}
          onPress={() => void discard()}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  entry: {
    gap: 12,
    padding: 16,
    borderRadius: 24,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  row: { flexDirection: 'row', gap: 8 },
  buttons: { flexWrap: 'wrap' },
  button: { flexGrow: 1, maxWidth: 320 },
  reason: { flex: 1 },
  words: { paddingStart: 12, borderStartWidth: 3, borderColor: colors.line },
}));
