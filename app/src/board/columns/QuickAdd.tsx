import { CAPS, creation, newChecklistItem, newId, retypedItem } from '@corkloom/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TOUCH_TARGET } from '../../theme/layout';
import { makeStyles } from '../../theme/theme';
import { useBoard } from '../context';
import { GrowingInput } from '../GrowingInput';
import { COLUMN_PADDING } from '../metrics';
import { TooLong } from '../TooLong';
import { useBoardWrite } from '../useBoardWrite';
import { useDraft } from '../useDraft';

export interface QuickAddProps {
  columnId: string;
  isOpen: boolean;
  onOpen: () => void;
  onClose: () => void;
  onAdded: () => void;
}

/** The foot of a column: a button that becomes a box for one title after another. */
export function QuickAdd({ isOpen, onOpen, ...props }: QuickAddProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('board');
  if (isOpen) return <TitleBox {...props} />;
  return (
    <Touchable style={styles.opener} onPress={onOpen}>
      <Icon name="plus" size={18} color="greyText" />
      <Text type="small" color="greyText">
        {t('addCard')}
      </Text>
    </Touchable>
  );
}

function TitleBox({
  columnId,
  onClose,
  onAdded,
}: Omit<QuickAddProps, 'isOpen' | 'onOpen'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['board', 'common']);
  const { projectId } = useBoard();
  const write = useBoardWrite(projectId);
  const input = useRef<TextInput>(null);
  const [draft, setDraft] = useDraft(projectId, 'card');
  // A pasted list is read as a checklist would read it: a card for each line, without its bullet.
  const titles = retypedItem(newChecklistItem(), draft)
    .map(({ text }) => text.trim())
    .filter(Boolean);
  const overlong = titles.find(title => title.length > CAPS.nameLength);

  const add = (): void => {
    input.current?.focus();
    if (titles.length === 0 || overlong) return;
    if (!write(() => titles.map(title => creation('work-cards', newId(), { columnId, title }))))
      return;
    setDraft('');
    onAdded();
  };

  return (
    <View style={styles.form}>
      <GrowingInput
        ref={input}
        autoFocus
        label={t('card.title')}
        placeholder={t('titlePlaceholder')}
        enterKeyHint="done"
        value={draft}
        maxHeight={132}
        boxStyle={styles.box}
        style={styles.words}
        onChangeText={setDraft}
        onEnter={add}
        onKeys={{ Escape: onClose }}
      />
      <TooLong text={overlong ?? ''} most={CAPS.nameLength} />
      <View style={styles.buttons}>
        <Button label={t('addCard')} style={styles.add} onPress={add} />
        <IconButton icon="close" label={t('common:cancel')} tooltipSide="none" onPress={onClose} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  opener: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: 16,
  },
  form: { gap: 8, padding: COLUMN_PADDING, paddingTop: 2 },
  box: { borderRadius: 10, borderWidth: 2, borderColor: colors.blue, backgroundColor: colors.card },
  words: { paddingHorizontal: 11 },
  buttons: { flexDirection: 'row', gap: 4 },
  add: { flex: 1, minHeight: TOUCH_TARGET },
}));
