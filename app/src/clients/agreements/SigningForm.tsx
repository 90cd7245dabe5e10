import {
  creation,
  isSignature,
  newId,
  signing,
  SIGNATURE_PAD,
  type Agreement,
  type Point,
} from '@corkloom/core';
import { useRef, useState, type Dispatch, type ReactElement, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useAddFile } from '../../files/useAddFile';
import { useServices } from '../../services';
import { CLIENT_RECORDS } from '../../store/recordsSlice';
import { selectTables } from '../../store/selectors';
import { TEXT_GROWTH, TextGrowthContext } from '../../theme/textScale';
import { makeStyles } from '../../theme/theme';
import { pictureOfPad } from './pictureOfPad';
import { SignaturePad } from './SignaturePad';

interface SigningFormProps {
  draft: Agreement;
  strokes: Point[][];
  onStrokes: Dispatch<SetStateAction<Point[][]>>;
  onSigned: (id: string) => void;
}

/** Of the window's height, so that the terms stay readable on a phone held sideways. */
const TALLEST_PAD = 0.3;

export function SigningForm({
  draft,
  strokes,
  onStrokes,
  onSigned,
}: SigningFormProps): ReactElement {
  const { t } = useTranslation('site');
  const styles = useStyles();
  const { workspace, device } = useServices();
  const addFile = useAddFile();
  const paper = useRef<View>(null);
  const [status, setStatus] = useState<'blank' | 'saving' | 'failed'>();
  const padWidth = (useWindowDimensions().height * TALLEST_PAD * SIGNATURE_PAD.w) / SIGNATURE_PAD.h;

  const seal = (path: string): boolean => {
    const { id, clientId } = draft;
    const signature = signing(draft, path, new Date().toISOString());
    const stored = selectTables(workspace.store.getState(), CLIENT_RECORDS).agreements[id];
    // Another device may have deleted the draft while it was being read.
    const operation =
      stored?.state === 'draft'
        ? signature
        : creation('agreements', newId(), { ...signature.fields, clientId });
    const { ok } = workspace.write(CLIENT_RECORDS, [operation]);
    if (ok) onSigned(operation.id);
    return ok;
  };

  const sign = async (): Promise<void> => {
    if (!isSignature(strokes)) return setStatus('blank');
    setStatus('saving');
    const jpeg = await device.media.shrink(await pictureOfPad({ paper, strokes }));
    const file = { ...jpeg, name: `${t('agreements.signature')}.jpg`, mimeType: 'image/jpeg' };
    if (await addFile({ clientId: draft.clientId }, file, seal)) device.haptics.play('complete');
    else setStatus('failed');
  };

  const problem =
    status === 'failed' || (status === 'blank' && !isSignature(strokes)) ? status : null;
  return (
    <TextGrowthContext value={TEXT_GROWTH.slight}>
      <View style={styles.form}>
        {problem && (
          <Text type="caption" color="red" role="alert" centred>
            {t(`agreements.${problem}`)}
          </Text>
        )}
        <View style={[styles.pad, { maxWidth: padWidth }, status === 'saving' && styles.still]}>
          <SignaturePad paper={paper} strokes={strokes} onStrokes={onStrokes} />
        </View>
        <View style={[styles.buttons, { maxWidth: Math.max(padWidth, 400) }]}>
          <Button
            look="well"
            label={t('agreements.clear')}
            disabled={strokes.length === 0 || status === 'saving'}
            onPress={() => onStrokes([])}
          />
          <Button
            label={t('agreements.sign')}
            busy={status === 'saving'}
            style={styles.main}
            onPress={() => void sign().catch(() => setStatus('failed'))}
          />
        </View>
      </View>
    </TextGrowthContext>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  form: {
    alignItems: 'center',
    gap: 12,
    padding: 16,
    borderTopWidth: 1,
    borderColor: colors.cardEdge,
  },
  pad: { width: '100%' },
  still: { pointerEvents: 'none' },
  buttons: { width: '100%', flexDirection: 'row', gap: 10 },
  main: { flex: 1 },
}));
