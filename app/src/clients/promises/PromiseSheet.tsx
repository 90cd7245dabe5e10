import { promiseSchema, type ClientPromise } from '@corkloom/core';
import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../components/DateField';
import { TextField } from '../../components/TextField';
import { TimeField } from '../../components/TimeField';
import { useForm } from '../../hooks/useForm';
import { FormLine, FormSheet } from '../parts/FormSheet';
import { saving, useClientWrites } from '../useClientRecords';

interface PromiseSheetProps {
  clientId: string;
  promise?: ClientPromise;
  onClose: () => void;
}

const END_OF_WORK_HOUR = 17;

export function PromiseSheet({ clientId, promise, onClose }: PromiseSheetProps): ReactElement {
  const { t } = useTranslation('clients');
  const { save, remove } = useClientWrites();
  const tomorrow = moment().add(1, 'day').startOf('day').hour(END_OF_WORK_HOUR);
  const form = useForm({
    schema: promiseSchema,
    initialValues: {
      clientId,
      text: promise?.text ?? '',
      dueAt: promise?.dueAt ?? tomorrow.toISOString(),
      // Whether it is missed follows from the deadline, so a later one reopens it.
      state: promise?.state === 'kept' ? 'kept' : 'open',
    },
    onSubmit: fields => {
      save(saving('promises', promise, fields));
      onClose();
    },
  });

  const deadline = moment(form.values.dueAt);
  const [day, time] = [deadline.format('YYYY-MM-DD'), deadline.format('HH:mm')];
  const setDeadline = (local: string): void => form.set('dueAt', moment(local).toISOString());

  return (
    <FormSheet
      title={t(promise ? 'promises.edit' : 'promises.new')}
      form={form}
      onDelete={
        promise &&
        (() =>
          remove('promises', promise.id, {
            title: t('promises.delete'),
            message: t('cannotBeUndone'),
          }))
      }
      onClose={onClose}
    >
      <TextField
        multiline
        autoFocus={!promise}
        label={t('promises.text')}
        placeholder={t('promises.textPlaceholder')}
        hint={t('promises.seenByClient')}
        {...form.field('text')}
      />
      <FormLine label={t('promises.deadline')} error={form.errorOf('dueAt') && t('yearOutOfRange')}>
        <DateField
          label={t('promises.day')}
          value={day}
          onChange={chosen => setDeadline(`${chosen}T${time}`)}
        />
        <TimeField
          label={t('promises.time')}
          value={time}
          onChange={chosen => setDeadline(`${day}T${chosen}`)}
        />
      </FormLine>
    </FormSheet>
  );
}
