import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Capsule, CapsuleDivider } from '../../components/Capsule';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/theme';
import { chooseTool } from '../actions/choosingTool';
import { useEditor, useSignal, useSignalPart } from '../context';
import { ToolButton } from './buttons';
import { ColorButton } from './ColorButton';

const PEN_WIDTHS = { fine: 1.5, medium: 3, bold: 8 };

export function PenOptions(): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('canvas');
  const editor = useEditor();
  const pen = useSignal(editor.pen);
  const isErasing = useSignalPart(editor.tool, tool => tool === 'eraser');
  const change = (changed: Partial<typeof pen>): void => {
    editor.pen.set({ ...pen, ...changed });
    chooseTool(editor, 'pen');
  };
  return (
    <Capsule role="toolbar" aria-label={t('pen.title')}>
      <ColorButton isLine color={pen.color} onChange={color => change({ color })} />
      {(['fine', 'medium', 'bold'] as const).map(name => {
        const width = PEN_WIDTHS[name];
        const isOn = pen.width === width && !isErasing;
        return (
          <IconButton
            key={name}
            label={t(`pen.${name}`)}
            tooltipSide="above"
            look={isOn ? 'well' : 'bare'}
            isOn={isOn}
            onPress={() => change({ width })}
          >
            <View style={[styles.nib, { height: width }]} />
          </IconButton>
        );
      })}
      <CapsuleDivider />
      <ToolButton tool="eraser" />
    </Capsule>
  );
}

/** Says what the chosen tool is waiting for, and offers the way out. */
export function ToolHint(): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation(['canvas', 'common']);
  const editor = useEditor();
  const tool = useSignal(editor.tool);
  if (tool !== 'arrow' && tool !== 'section' && tool !== 'selectMore') return null;
  return (
    <Capsule role="status" style={styles.hint}>
      <Text type="caption" color="softText" style={styles.words}>
        {t(`hints.${tool}`)}
      </Text>
      <Button
        look="bare"
        label={tool === 'selectMore' ? t('common:done') : t('common:cancel')}
        onPress={() => editor.tool.set('select')}
      />
    </Capsule>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  nib: { width: 20, borderRadius: 4, backgroundColor: colors.softText },
  hint: { maxWidth: '100%', paddingStart: 16, paddingVertical: 0 },
  words: { flexShrink: 1 },
}));
