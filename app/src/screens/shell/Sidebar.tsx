import { StackActions, useNavigation, type Route } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LateBadge } from '../../clients/today/LateBadge';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import type { Routes } from '../../navigation/routes';
import { PROJECT_ICONS } from '../../projects/projectIcons';
import { ProjectsMeter } from '../../projects/ProjectsMeter';
import { useNewProject } from '../../projects/useNewProject';
import { useProjectLinks } from '../../projects/useProjectLinks';
import { useUser } from '../../store/hooks';
import { TEXT_GROWTH, TextGrowthContext } from '../../theme/textScale';
import { makeStyles } from '../../theme/theme';
import { SidebarRow } from './SidebarRow';

interface SidebarProps {
  route?: Route<string>;
  /** Called when a destination has been chosen. */
  onLeave: () => void;
}

export const Sidebar = memo(function SidebarContents({
  route,
  onLeave,
}: SidebarProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation(['projects', 'common', 'account', 'clients']);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const user = useUser();
  const links = useProjectLinks();
  const newProject = useNewProject(onLeave);
  const openProjectId = route?.name === 'Project' && (route.params as Routes['Project']).projectId;

  const goTo = (name: keyof Routes, params?: object): void => {
    if (params || name !== route?.name) navigation.dispatch(StackActions.push(name, params));
    onLeave();
  };

  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        { paddingTop: insets.top + 18, paddingBottom: Math.max(insets.bottom, 16) },
      ]}
    >
      <Text type="wordmark" style={styles.wordmark}>
        {t('common:appName')}
      </Text>
      <ScrollView contentContainerStyle={styles.rows}>
        <SidebarRow
          icon="view-grid-outline"
          label={t('title')}
          isCurrent={route?.name === 'Projects'}
          onPress={() => goTo('Projects')}
        />
        <SidebarRow
          icon="calendar-check-outline"
          label={t('clients:today.title')}
          isCurrent={route?.name === 'Today'}
          trailing={<LateBadge />}
          onPress={() => goTo('Today')}
        />
        <SidebarRow
          icon="domain"
          label={t('clients:firms.title')}
          isCurrent={['Firms', 'Firm', 'Client'].includes(route?.name ?? '')}
          onPress={() => goTo('Firms')}
        />
        {links.length > 0 && (
          <Text type="tiny" color="greyText" style={styles.label}>
            {t('title')}
          </Text>
        )}
        {links.map(({ id, name, kind, isShared }) => (
          <SidebarRow
            key={id}
            icon={PROJECT_ICONS[kind]}
            label={name}
            isCurrent={id === openProjectId}
            trailing={
              isShared && <Icon name="account-multiple-outline" size={18} color="greyText" />
            }
            onPress={id === openProjectId ? onLeave : () => goTo('Project', { projectId: id })}
          />
        ))}
      </ScrollView>
      <TextGrowthContext value={TEXT_GROWTH.slight}>
        <View style={styles.meter}>
          <ProjectsMeter
            trailing={
              <Text type="caption" color="greyText">
                {t(`account:plans.${user.plan}`)}
              </Text>
            }
          />
        </View>
        <View style={styles.footer}>
          <IconButton
            size={48}
            label={t('account:settings.title')}
            tooltipSide="above"
            onPress={() => goTo('Settings')}
          >
            <Avatar name={user.displayName} size={48} />
          </IconButton>
          <Button icon="plus" label={t('new')} style={styles.create} onPress={newProject.start} />
        </View>
      </TextGrowthContext>
      {newProject.sheet}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  sidebar: { flex: 1 },
  wordmark: { marginHorizontal: 28, marginBottom: 18 },
  rows: { paddingHorizontal: 16, paddingVertical: 2 },
  label: {
    marginTop: 24,
    marginBottom: 8,
    marginHorizontal: 12,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  meter: { marginStart: 28, marginEnd: 16, marginVertical: 16 },
  footer: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 12,
    marginHorizontal: 16,
    paddingStart: 12,
    paddingTop: 14,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  create: { flexShrink: 1 },
}));
