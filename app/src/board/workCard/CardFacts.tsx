import { withLabelToggled, type WorkCard } from '@corkloom/core';
import moment from 'moment';
import { memo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateField } from '../../components/DateField';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TimeField } from '../../components/TimeField';
import { Touchable } from '../../components/Touchable';
import { LabelBadges } from '../labels/LabelBadges';
import { LabelsSheet } from '../labels/LabelsSheet';
import { OwnerAvatars } from '../owners/OwnerAvatars';
import { OwnersSheet } from '../owners/OwnersSheet';
import { sameFields } from './sameFields';
import { useSaveCard } from './useSaveCard';

/** Work that is given only a day is not late until that day is over. */
const END_OF_DAY = '23:59';

export const CardFacts = memo(
  function Facts({ card, isLate }: { card: WorkCard; isLate: boolean }): ReactElement {
    const { t } = useTranslation('board');
    const save = useSaveCard(card);
    const [sheet, setSheet] = useState<'owners' | 'labels'>();
    const close = (): void => setSheet(undefined);
    const { projectId, dueAt, ownerIds, labels } = card;
    const [day, time = END_OF_DAY] = dueAt
      ? moment(dueAt).format('YYYY-MM-DD HH:mm').split(' ')
      : [];
    const setDue = (local: string): boolean => save({ dueAt: moment(local).toISOString() });
    const plus = <Icon name="plus" color="greyText" />;

    return (
      <>
        <Group>
          <Fact name={t('card.due')}>
            <DateField
              label={t('card.dueDate')}
              value={day ?? null}
              color={isLate ? 'red' : 'text'}
              onChange={chosen => setDue(`${chosen}T${time}`)}
              onClear={() => save({ dueAt: null })}
            />
            {day && (
              <TimeField
                label={t('card.dueTime')}
                value={time}
                onChange={chosen => setDue(`${day}T${chosen}`)}
              />
            )}
          </Fact>
          <Fact name={t('card.owners')} onPress={() => setSheet('owners')}>
            {ownerIds.length > 0 ? <OwnerAvatars projectId={projectId} ids={ownerIds} /> : plus}
          </Fact>
          <Fact name={t('card.labels')} onPress={() => setSheet('labels')}>
            {labels.length > 0 ? (
              <LabelBadges projectId={projectId} names={labels} style={styles.labels} />
            ) : (
              plus
            )}
          </Fact>
        </Group>
        {sheet === 'owners' && (
          <OwnersSheet
            projectId={projectId}
            title={t('card.owners')}
            chosenIds={ownerIds}
            onChange={ids => save({ ownerIds: ids })}
            onClose={close}
          />
        )}
        {sheet === 'labels' && (
          <LabelsSheet
            isEditable
            projectId={projectId}
            title={t('card.labels')}
            chosen={labels}
            onToggle={name => save({ labels: withLabelToggled(labels, name) })}
            onClose={close}
          />
        )}
      </>
    );
  },
  sameFields('dueAt', 'ownerIds', 'labels'),
);

function Fact({
  name,
  onPress,
  children,
}: PropsWithChildren<{ name: string; onPress?: () => void }>): ReactElement {
  const content = (
    <>
      <Text>{name}</Text>
      <View style={styles.value}>{children}</View>
    </>
  );
  if (!onPress) return <View style={styles.fact}>{content}</View>;
  return (
    <Touchable style={styles.fact} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fact: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingVertical: 6,
    paddingHorizontal: 16,
  },
  value: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  labels: { flex: 1, justifyContent: 'flex-end', paddingVertical: 6 },
});
