import { BOARD_CAPS, creation, newId, type WorkCard } from '@corkloom/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { makeStyles } from '../../theme/theme';
import { GrowingInput } from '../GrowingInput';
import { TooLong } from '../TooLong';
import { useBoardWrite } from '../useBoardWrite';
import { useDraft } from '../useDraft';
import { sameFields } from './sameFields';

export const UpdateBox = memo(function Box({
  card: { id, projectId },
  onSent,
}: {
  card: WorkCard;
  onSent: () => void;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('board');
  const write = useBoardWrite(projectId);
  const [draft, setDraft] = useDraft(projectId, `update/${id}`);
  const [isFocused, setFocused] = useState(false);
  // An on-screen keyboard has no Shift+Enter, so there Enter starts a new line.
  const sendsOnEnter = useLayoutClass().isWide && Platform.OS === 'web';
  const text = draft.trim();
  const canSend = text.length > 0 && text.length <= BOARD_CAPS.updateLength;

  const send = (): void => {
    if (!canSend || !write(() => [creation('updates', newId(), { workCardId: id, text })])) return;
    setDraft('');
    onSent();
  };

  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <View style={styles.words}>
        <GrowingInput
          label={t('updates.write')}
          placeholder={t('updates.write')}
          value={draft}
          maxHeight={154}
          onChangeText={setDraft}
          onEnter={sendsOnEnter ? send : undefined}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
        <TooLong text={text} most={BOARD_CAPS.updateLength} />
      </View>
      <IconButton
        look={canSend ? 'ink' : 'well'}
        icon="arrow-up"
        label={t('updates.send')}
        tooltipSide="none"
        disabled={!canSend}
        onPress={send}
      />
    </View>
  );
}, sameFields());

const useStyles = makeStyles(({ colors, shadows }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    padding: 4,
    paddingStart: 20,
    borderRadius: 26,
    backgroundColor: colors.card,
    boxShadow: shadows.control,
  },
  focused: { boxShadow: `0 0 0 2px ${colors.blue}` },
  words: { flex: 1 },
}));
