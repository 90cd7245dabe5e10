import type { Span } from '@corkloom/core';
import type { ReactElement } from 'react';
import { Platform, Text, type TextProps } from 'react-native';
import { FONTS } from '../../../theme/fonts';
import { makeStyles } from '../../../theme/theme';
import { useCardPress } from '../../parts/CardControl';
import { CardText } from '../../parts/CardWords';
import { useOpenAddress } from '../pieces/useOpenAddress';

/** One paragraph of a note, with its bold, italic, code and links. */
export function NoteSpans({ spans, ...props }: TextProps & { spans: Span[] }): ReactElement {
  const styles = useStyles();
  return (
    <CardText {...props}>
      {spans.map(({ text, marks, href }, position) => {
        const look = marks.map(mark => styles[mark]);
        if (href)
          return (
            <NoteLink key={position} href={href} style={[look, styles.link]}>
              {text}
            </NoteLink>
          );
        return look.length > 0 ? (
          <Text key={position} style={look}>
            {text}
          </Text>
        ) : (
          text
        );
      })}
    </CardText>
  );
}

function NoteLink({ href, ...props }: TextProps & { href: string }): ReactElement {
  const open = useOpenAddress();
  const { onPress, ...press } = useCardPress(() => open(href));
  return (
    <Text
      role="link"
      {...props}
      {...press}
      // A real anchor answers to Enter. It must not open by itself, as it would at the end of a drag.
      {...(Platform.OS === 'web' && { href })}
      onPress={event => {
        event.preventDefault();
        onPress();
      }}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strong: { fontWeight: '600' },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  codespan: {
    fontFamily: FONTS.mono,
    fontSize: 12.5,
    backgroundColor: colors.hover,
    borderRadius: 4,
  },
  link: { color: colors.blue, textDecorationLine: 'underline' },
}));
