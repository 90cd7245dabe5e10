import { pictureHeight } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import type { PictureSource } from '../../../device/files';
import { LateViewer } from '../../../files/LateViewer';
import { pictureSizeFor } from '../../../files/pictures';
import { StoredPicture } from '../../../files/StoredPicture';
import { useChooseFile } from '../../../files/useChooseFile';
import { makeStyles } from '../../../theme/theme';
import { useEditor } from '../../context';
import { CardControl } from '../../parts/CardControl';
import { useCardHost } from '../../parts/cardHost';
import { CardInput } from '../../parts/CardInput';
import { CardText, CardWords } from '../../parts/CardWords';
import type { CardViewProps } from '../cardView';
import { EmptyPicture } from './EmptyPicture';
import { FILE_TEXT } from './FileRow';
import { UploadMeter } from './UploadMeter';
import { useCardPart } from './useCardPart';
import { useFileCards } from './useFileCards';

export function ImageCard(props: CardViewProps<'image'>): ReactElement {
  const { id, content, onDone } = props;
  const { path, name, caption, aspectRatio } = content;
  const styles = useStyles();
  const { t } = useTranslation('files');
  const { isActive } = useCardHost();
  const { choosePicture } = useChooseFile();
  const { fill } = useFileCards();
  const size = useCardPart(id, pictureSizeFor) ?? 'thumbnail';
  const isLocked = useCardPart(id, ({ locked }) => locked);
  const [isViewing, setViewing] = useState(false);

  const choose = (source: PictureSource): void => {
    onDone();
    void choosePicture(source).then(picture => fill(id, picture));
  };
  if (!path) return <EmptyPicture disabled={isLocked} onChoose={choose} />;

  const tool = (icon: IconName, label: string, onPress: () => void): ReactElement => (
    <CardControl aria-label={label} style={styles.tool} onPress={onPress}>
      <View style={styles.toolFace}>
        <Icon name={icon} size={18} />
      </View>
    </CardControl>
  );
  return (
    <>
      <View style={styles.picture}>
        <View style={{ aspectRatio }} />
        <StoredPicture path={path} size={size} fit="cover" label={caption || name} />
        <UploadMeter path={path} />
        {isActive && (
          <View style={styles.tools}>
            {!isLocked && tool('image-edit-outline', t('picture.replace'), () => choose('gallery'))}
            {tool('arrow-expand', t('picture.view'), () => setViewing(true))}
          </View>
        )}
      </View>
      <Caption {...props} />
      {isViewing && <LateViewer {...content} path={path} onClose={() => setViewing(false)} />}
    </>
  );
}

function Caption({
  id,
  content,
  isEditing,
  onChange,
  onDone,
}: CardViewProps<'image'>): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation('files');
  const editor = useEditor();
  const { caption, aspectRatio } = content;
  if (!caption && !isEditing) return null;

  const type = (typed: string): void => {
    const card = editor.scene.tables.cards[id];
    // A card only grows by itself, so a caption that may have lost a line starts again from the picture.
    const mayShrink = card && !typed.startsWith(caption);
    const h = mayShrink ? pictureHeight(card.w, aspectRatio) : undefined;
    onChange({ ...content, caption: typed }, { h });
  };
  return (
    <View style={styles.caption}>
      {isEditing ? (
        <CardInput
          hasCaret
          label={t('picture.caption')}
          placeholder={t('picture.addCaption')}
          value={caption}
          style={FILE_TEXT.detail}
          onChangeText={type}
          onEnter={onDone}
        />
      ) : (
        <CardWords text={caption}>
          <CardText style={FILE_TEXT.detail}>{caption}</CardText>
        </CardWords>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  picture: { flexGrow: 1, flexShrink: 1, overflow: 'hidden' },
  tools: { position: 'absolute', top: 2, right: 2, flexDirection: 'row' },
  tool: { padding: 6, borderRadius: 22 },
  toolFace: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 16,
    backgroundColor: colors.card,
    boxShadow: shadows.control,
  },
  caption: { paddingVertical: 9, paddingHorizontal: 11 },
}));
