import type { Project } from '@corkloom/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { IconButton } from '../components/IconButton';
import { Menu } from '../components/Menu';
import { PendingChip } from '../components/PendingChip';
import { useAnchored } from '../components/Popover';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useLayoutClass } from '../hooks/useLayoutClass';
import { useNow } from '../hooks/useNow';
import { useMoment } from '../i18n/useMoment';
import { useAppSelector } from '../store/hooks';
import { selectElementCount } from '../store/selectors';
import { makeStyles } from '../theme/theme';
import { useProjectActions } from './useProjectActions';

export function ProjectTile({
  project,
  preview,
  badge,
}: {
  project: Project;
  preview: ReactNode;
  badge?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('projects');
  const navigation = useNavigation();
  const { isWide } = useLayoutClass();
  const used = useAppSelector(state => selectElementCount(state, project.id));
  const actions = useProjectActions(project);
  const menu = useAnchored();
  const now = useNow();
  const changed = useMoment()(Math.min(project.updatedAt, now)).from(now);
  const caption = [
    t(`kinds.${project.kind}`),
    t(project.kind === 'board' ? 'cards' : 'elements', { used, allowed: project.elementLimit }),
    changed,
  ].join(' · ');
  const menuLabel = t('actionsFor', { name: project.name });

  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={project.name}
        style={styles.face}
        onPress={() => navigation.navigate('Project', { projectId: project.id })}
      >
        <View aria-hidden style={[styles.preview, isWide && styles.tallPreview]}>
          {preview}
        </View>
        <View style={styles.words}>
          <View style={styles.titleRow}>
            <Text type="heading" numberOfLines={1} style={styles.name}>
              {project.name}
            </Text>
            {project.memberIds.length > 0 && (
              <Icon name="account-multiple-outline" size={18} color="greyText" />
            )}
            {badge}
            <PendingChip id={project.id} />
          </View>
          <Text type="caption" color="greyText">
            {caption}
          </Text>
        </View>
      </Touchable>
      {actions.items.some(Boolean) && (
        <View style={styles.more}>
          <IconButton
            icon="dots-horizontal"
            label={menuLabel}
            tooltipSide="above"
            {...menu.trigger}
          />
        </View>
      )}
      {menu.popover && <Menu label={menuLabel} groups={[actions.items]} {...menu.popover} />}
      {actions.sheet}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  tile: { flexGrow: 1, borderRadius: 24, backgroundColor: colors.card, boxShadow: shadows.card },
  face: { flexGrow: 1, padding: 8, borderRadius: 24 },
  preview: { height: 124, borderRadius: 16, overflow: 'hidden', backgroundColor: colors.page },
  tallPreview: { height: 176 },
  words: { gap: 2, paddingTop: 10, paddingBottom: 8, paddingStart: 8, paddingEnd: 36 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1 },
  more: { position: 'absolute', end: 6, bottom: 16 },
}));
