import {
  BOARD_CAPS,
  boardLabels,
  hasLabel,
  leastUsedColor,
  matchesQuery,
  replaceLabel,
  type LabelFields,
} from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ColorDot } from '../../components/ColorChoices';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useSheetClosing } from '../../hooks/useKeptWords';
import { useLayoutClass } from '../../hooks/useLayoutClass';
import { isolate } from '../../i18n/direction';
import { useAppSelector } from '../../store/hooks';
import { selectTables } from '../../store/selectors';
import { TickRow } from '../TickRow';
import { useBoardWrite } from '../useBoardWrite';
import { EditLabelSheet } from './EditLabelSheet';

interface LabelsSheetProps {
  projectId: string;
  title: string;
  chosen: string[];
  /** Labels can also be made, changed and deleted here. */
  isEditable?: boolean;
  onToggle: (name: string) => void;
  onClose: () => void;
}

export function LabelsSheet({
  projectId,
  title,
  chosen,
  isEditable,
  onToggle,
  onClose,
}: LabelsSheetProps): ReactElement {
  const { t } = useTranslation(['board', 'common']);
  const write = useBoardWrite(projectId);
  const { isWide } = useLayoutClass();
  const labels = boardLabels(useAppSelector(state => selectTables(state, projectId)));
  const [query, setQuery] = useState('');
  const [edited, setEdited] = useState<LabelFields>();
  const typed = query.trim();
  const isNew =
    !!typed &&
    !hasLabel(
      labels.map(({ name }) => name),
      typed,
    );

  const words = labels.some(({ name }) => matchesQuery(name, typed)) ? '' : typed;
  const close = useSheetClosing(title, { words }, onClose);

  let error: string | undefined;
  if (isNew && labels.length >= BOARD_CAPS.labels)
    error = t('labels.tooMany', { most: BOARD_CAPS.labels });
  if (typed.length > BOARD_CAPS.labelLength)
    error = t('common:validation.tooLong', { most: BOARD_CAPS.labelLength });

  const takeTyped = (): void => {
    if (!typed || error) return;
    const label = { name: typed, color: leastUsedColor(labels) };
    if (isNew && !write(tables => replaceLabel(tables, typed, label))) return;
    if (!hasLabel(chosen, typed)) onToggle(typed);
    setQuery('');
  };

  return (
    <Sheet title={title} hasUnsavedInput={!!words} onClose={close}>
      {isEditable && (
        <TextField
          label={t('labels.find')}
          autoFocus={isWide}
          enterKeyHint="done"
          blurOnSubmit={false}
          value={query}
          error={error}
          onChangeText={setQuery}
          onSubmitEditing={takeTyped}
        />
      )}
      {isNew && !error && (
        <Button
          look="well"
          icon="plus"
          label={t('labels.create', { name: isolate(typed) })}
          onPress={takeTyped}
        />
      )}
      {labels.length === 0 && !typed && (
        <EmptyState
          icon="tag-outline"
          title={t('labels.none')}
          description={t(isEditable ? 'labels.typeOne' : 'labels.addOnCard')}
        />
      )}
      {labels.length > 0 && (
        <View>
          {labels
            .filter(({ name }) => matchesQuery(name, typed))
            .map(label => (
              <View key={label.name} style={styles.line}>
                <TickRow
                  label={label.name}
                  isTicked={hasLabel(chosen, label.name)}
                  onPress={() => onToggle(label.name)}
                >
                  <ColorDot color={label.color} />
                </TickRow>
                {isEditable && (
                  <IconButton
                    icon="pencil-outline"
                    color="greyText"
                    label={t('labels.editNamed', { name: label.name })}
                    tooltipSide="none"
                    onPress={() => setEdited(label)}
                  />
                )}
              </View>
            ))}
        </View>
      )}
      {edited && (
        <EditLabelSheet
          projectId={projectId}
          label={edited}
          others={labels.filter(({ name }) => name !== edited.name)}
          onClose={() => setEdited(undefined)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center', gap: 8 } });
