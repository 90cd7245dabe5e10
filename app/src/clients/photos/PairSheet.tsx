import { newId, photoPairSchema, type PhotoPair } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { Picture } from '../../device/files';
import { useForm } from '../../hooks/useForm';
import { useKeptPicture } from '../../hooks/useKeptPicture';
import { FormSheet } from '../parts/FormSheet';
import { saving, useClientTables, useClientWrites } from '../useClientRecords';
import { ChoosablePhoto } from './photoFrames';
import { SIDES, useKeepPhoto, type Side } from './useKeepPhoto';

interface PairSheetProps {
  clientId: string;
  pair?: PhotoPair;
  onClose: () => void;
}

const NONE_CHOSEN: Record<Side, Picture | null> = { before: null, after: null };
const chosenField = z.custom<Picture | null>();
const formSchema = photoPairSchema
  .pick({ caption: true })
  .extend({ before: chosenField, after: chosenField });

export function PairSheet({ clientId, pair, onClose }: PairSheetProps): ReactElement {
  const { t } = useTranslation(['site', 'files', 'clients']);
  const { save, remove } = useClientWrites();
  const [id] = useState(() => pair?.id ?? newId());
  const [hasFailed, setFailed] = useState(false);
  const stored = useClientTables()['photo-pairs'][id];

  const form = useForm({
    schema: formSchema.refine(({ before }) => before ?? stored, { path: ['before'] }),
    initialValues: { ...NONE_CHOSEN, caption: pair?.caption ?? '' },
    onSubmit: async ({ caption, ...chosen }): Promise<void | false> => {
      for (const side of SIDES) {
        const picture = chosen[side];
        if (picture && !(await keepPhoto(side, picture))) {
          setFailed(true);
          return false;
        }
        // A kept picture has left its first address, and a second try must not look for it there.
        form.set(side, null);
      }
      if (stored) save(saving('photo-pairs', pair ?? stored, { caption: caption.trim() }));
      return close();
    },
  });
  const keepPhoto = useKeepPhoto({ id, clientId, caption: form.values.caption.trim() });
  const dropBefore = useKeptPicture(form.values.before, { clientId }, t('photos.before.name'));
  const dropAfter = useKeptPicture(form.values.after, { clientId }, t('photos.after.name'));
  const close = (): void => {
    dropBefore();
    dropAfter();
    onClose();
  };
  const lacksBefore = !stored && !form.isSubmitting && form.errorOf('before') !== undefined;

  return (
    <FormSheet
      title={t(pair ? 'photos.edit' : 'photos.add')}
      form={form}
      onDelete={
        pair &&
        (() =>
          remove('photo-pairs', id, {
            title: t('photos.delete'),
            message: t('clients:cannotBeUndone'),
          }))
      }
      onClose={close}
    >
      <View style={styles.field}>
        <View style={styles.photos}>
          {SIDES.map(side => (
            <ChoosablePhoto
              key={side}
              side={side}
              chosen={form.values[side]}
              path={stored?.[`${side}Path`]}
              onChoose={picture => form.set(side, picture)}
            />
          ))}
        </View>
        <Text
          type="caption"
          color={lacksBefore ? 'red' : 'greyText'}
          role={lacksBefore ? 'alert' : undefined}
        >
          {lacksBefore
            ? t('photos.needsBefore')
            : t(stored ? 'photos.replaceHint' : 'photos.laterHint')}
        </Text>
      </View>
      <TextField
        label={t('files:picture.caption')}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
        {...form.field('caption')}
      />
      {hasFailed && <Notice message={t('photos.notSaved')} />}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  photos: { flexDirection: 'row', gap: 10 },
});
