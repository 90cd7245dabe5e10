import { CAPS } from '@corkloom/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { splitName } from '../../../files/fileNames';
import { useChooseFile } from '../../../files/useChooseFile';
import { useByteSize } from '../../../i18n/useByteSize';
import { makeStyles } from '../../../theme/theme';
import { CardControl } from '../../parts/CardControl';
import { CardText, FollowsText } from '../../parts/CardWords';
import type { CardViewProps } from '../cardView';
import { ChooseControl } from './ChooseControl';
import { FILE_TEXT, FileRow } from './FileRow';
import { useCardPart } from './useCardPart';
import { useFileCards } from './useFileCards';

/** Other tools show a file's contents, so imported cards are often the size of a page. */
const TALL = 220;

/** A file card that is new, or that an import named without bringing the file. */
export function MissingFile({ id, content, onDone }: CardViewProps<'file'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('files');
  const byteSize = useByteSize();
  const { chooseFile } = useChooseFile();
  const { fill } = useFileCards();
  const isTall = useCardPart(id, ({ h }) => h >= TALL);
  const disabled = useCardPart(id, ({ locked }) => locked);
  const { folder, base } = splitName(content.name);
  const icon = content.name ? 'file-question-outline' : 'file-plus-outline';
  const name = base || t('file.any', { most: byteSize(CAPS.fileBytes) });
  const label = content.name ? t('file.attach') : t('file.choose');
  const onPress = (): void => {
    onDone();
    void chooseFile().then(file => fill(id, file));
  };

  if (!isTall) {
    const link = (
      <CardControl aria-label={label} disabled={disabled} style={styles.target} onPress={onPress}>
        <CardText numberOfLines={1} style={[FILE_TEXT.detail, styles.link]}>
          {label}
        </CardText>
      </CardControl>
    );
    const face = <Icon name={icon} size={26} color="greyText" />;
    return <FileRow face={face} name={name} detail={link} />;
  }
  return (
    <FollowsText text={label} style={styles.page}>
      <Icon name={icon} size={36} color="greyText" />
      <View style={styles.words}>
        <CardText numberOfLines={2} style={[FILE_TEXT.name, styles.centred]}>
          {name + content.subpath}
        </CardText>
        {folder !== '' && (
          <CardText isHint numberOfLines={3} style={[FILE_TEXT.detail, styles.centred]}>
            {folder}
          </CardText>
        )}
      </View>
      <ChooseControl icon="paperclip" label={label} disabled={disabled} onPress={onPress} />
    </FollowsText>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { alignSelf: 'flex-start', maxWidth: '100%', paddingVertical: 13, marginVertical: -13 },
  link: { fontWeight: '500', color: colors.blue },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8 },
  words: { alignSelf: 'stretch', gap: 2 },
  centred: { textAlign: 'center' },
}));
