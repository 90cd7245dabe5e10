import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../../components/Icon';
import { fileIconOf } from '../../../files/fileIcons';
import { splitName } from '../../../files/fileNames';
import { OPENING, useOpenFile } from '../../../files/useOpenFile';
import { isolate } from '../../../i18n/direction';
import { useByteSize } from '../../../i18n/useByteSize';
import { TOUCH_TARGET } from '../../../theme/layout';
import { makeStyles, useTheme } from '../../../theme/theme';
import { CardControl } from '../../parts/CardControl';
import { useCardHost } from '../../parts/cardHost';
import { CardInput } from '../../parts/CardInput';
import type { CardViewProps } from '../cardView';
import { FILE_TEXT, FileRow } from './FileRow';
import { MissingFile } from './MissingFile';
import { UploadMeter } from './UploadMeter';

export function FileCard(props: CardViewProps<'file'>): ReactElement {
  const { path } = props.content;
  // An import can name a file that was deleted, or that is another account's.
  const [missingPath, setMissingPath] = useState<string>();
  return path && path !== missingPath ? (
    <AttachedFile {...props} path={path} onMissing={() => setMissingPath(path)} />
  ) : (
    <MissingFile {...props} />
  );
}

function AttachedFile({
  path,
  content,
  isEditing,
  onChange,
  onDone,
  onMissing,
}: CardViewProps<'file'> & { path: string; onMissing: () => void }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation(['files', 'common']);
  const byteSize = useByteSize();
  const { isActive } = useCardHost();
  const { open, isOpening } = useOpenFile(path, content, onMissing);
  const { base, extension } = splitName(content.name);
  const details = [extension.toUpperCase(), byteSize(content.bytes)].filter(Boolean);

  const face = (
    <CardControl
      aria-label={t(OPENING.label)}
      style={[styles.opener, isActive && styles.offered]}
      onPress={open}
    >
      {isOpening ? (
        <ActivityIndicator color={colors.softText} />
      ) : (
        <Icon name={isActive ? OPENING.icon : fileIconOf(content)} size={isActive ? 22 : 26} />
      )}
    </CardControl>
  );
  return (
    <>
      <FileRow face={face} name={base} detail={details.map(isolate).join(' · ')}>
        {isEditing && (
          <CardInput
            hasCaret
            label={t('common:name')}
            value={content.name}
            style={FILE_TEXT.name}
            onChangeText={name => onChange({ ...content, name })}
            onEnter={onDone}
          />
        )}
      </FileRow>
      <UploadMeter path={path} />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  opener: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
  },
  offered: { backgroundColor: colors.hover, transform: [{ scale: 0.86 }] },
}));
