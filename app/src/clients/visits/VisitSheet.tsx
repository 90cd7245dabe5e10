import { newId, visitSchema, type Visit } from '@corkloom/core';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useForm } from '../../hooks/useForm';
import { useServices } from '../../services';
import { FormLine, FormSheet } from '../parts/FormSheet';
import { savingWords } from '../parts/savingWords';
import { useClientWrites } from '../useClientRecords';
import { InstantFields, MORNING_HOUR } from './InstantFields';
import { useReminderPermission } from './RemindersProvider';

interface VisitSheetProps {
  clientId: string;
  visit?: Visit;
  onClose: () => void;
}

const formSchema = visitSchema
  .pick({ clientId: true, at: true, followUpAt: true })
  .extend({ summary: visitSchema.shape.summary.unwrap().trim().min(1) });

export function VisitSheet({ clientId, visit, onClose }: VisitSheetProps): ReactElement {
  const { t } = useTranslation(['site', 'clients']);
  const { save, remove } = useClientWrites();
  const permission = useReminderPermission();
  const [initialValues] = useState(() => ({
    clientId,
    at: visit?.at ?? new Date().toISOString(),
    summary: visit?.summary ?? '',
    followUpAt: visit?.followUpAt ?? null,
  }));
  const isNew = (followUpAt: string | null): boolean => followUpAt !== initialValues.followUpAt;

  const form = useForm({
    // An old visit can still be edited after its follow-up has passed.
    schema: formSchema.refine(
      ({ followUpAt }) =>
        !(followUpAt && isNew(followUpAt) && Date.parse(followUpAt) <= Date.now()),
      { path: ['followUpAt'] },
    ),
    initialValues,
    describeIssue: ({ code, path }) => {
      if (path[0] === 'summary') return undefined;
      return code === 'custom' ? t('visits.pastFollowUp') : t('clients:yearOutOfRange');
    },
    onSubmit: fields => {
      const id = visit?.id ?? newId();
      const { followUpAt } = fields;
      const reminder = isNew(followUpAt) && { reminderId: followUpAt && id, followedUp: false };
      save(savingWords('visits', visit, { ...fields, ...reminder }, id));
      onClose();
      if (reminder && followUpAt) void permission.ask();
    },
  });

  return (
    <FormSheet
      title={t(visit ? 'visits.edit' : 'visits.add')}
      form={form}
      onDelete={
        visit &&
        (() =>
          remove('visits', visit.id, {
            title: t('visits.delete'),
            message: t('clients:cannotBeUndone'),
          }))
      }
      onClose={onClose}
    >
      <FormLine label={t('visits.when')} error={form.errorOf('at')}>
        <InstantFields
          dayLabel={t('visits.day')}
          timeLabel={t('visits.time')}
          value={form.values.at}
          onChange={at => form.set('at', at)}
        />
      </FormLine>
      <TextField
        multiline
        autoFocus={!visit}
        label={t('visits.summary')}
        placeholder={t('visits.summaryPlaceholder')}
        {...form.field('summary')}
      />
      <FollowUpField
        value={form.values.followUpAt}
        error={form.errorOf('followUpAt')}
        onChange={followUpAt => form.set('followUpAt', followUpAt)}
      />
    </FormSheet>
  );
}

interface FollowUpFieldProps {
  value: string | null;
  error?: string;
  onChange: (instant: string | null) => void;
}

const SHORTCUTS = [
  ['tomorrow', 1],
  ['threeDays', 3],
  ['nextWeek', 7],
] as const;

function FollowUpField({ value, error, onChange }: FollowUpFieldProps): ReactElement {
  const { t } = useTranslation('site');
  const { reminders } = useServices().device;
  return (
    <View>
      <Text type="captionStrong" color="greyText">
        {t('visits.followUp')}
      </Text>
      <View style={styles.line}>
        {SHORTCUTS.map(([name, days]) => {
          const morning = moment().add(days, 'days').startOf('day').hour(MORNING_HOUR);
          const isOn = morning.isSame(value, 'day');
          return (
            <Chip
              key={name}
              label={t(`visits.shortcuts.${name}`)}
              isOn={isOn}
              onPress={() => onChange(isOn ? null : morning.toISOString())}
            />
          );
        })}
      </View>
      <View style={styles.line}>
        <InstantFields
          dayLabel={t('visits.followUpDay')}
          timeLabel={t('visits.followUpTime')}
          value={value}
          onChange={onChange}
          onClear={() => onChange(null)}
        />
      </View>
      {error && (
        <Text type="caption" color="red" role="alert">
          {error}
        </Text>
      )}
      {!reminders.schedule && (
        <Text type="caption" color="greyText">
          {t('reminders.onlyWhileOpen')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
