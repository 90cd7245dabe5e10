import { memo, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { MenuGroup } from '../components/Menu';
import { useLayoutClass } from '../hooks/useLayoutClass';
import { useServices } from '../services';
import { TEXT_GROWTH, TextGrowthContext } from '../theme/textScale';
import { makeStyles } from '../theme/theme';
import { CanvasHeader } from './chrome/CanvasHeader';
import { Guidance } from './chrome/Guidance';
import { NarrowControls } from './chrome/NarrowControls';
import { WideControls } from './chrome/WideControls';
import { PointersContext, useEditor, useSignal } from './context';
import { Editor } from './editor/Editor';
import { Outline } from './outline/Outline';
import { Panels } from './panels/Panels';
import { PresenceLayer } from './presence/PresenceLayer';
import { Measurer } from './stage/Measurer';
import { World } from './stage/World';
import { Surface } from './surface/Surface';
import { Pointers } from './tools/Pointers';
import { useCamera } from './useCamera';

export interface CanvasViewProps {
  projectId: string;
  name: string;
  /** The project's own items for the menu, such as Rename. */
  projectItems: MenuGroup;
}

export function CanvasView(props: CanvasViewProps): ReactElement {
  const styles = useStyles();
  const { workspace, device } = useServices();
  const reducedMotion = useReducedMotion();
  const [pointers] = useState(
    () =>
      new Pointers(new Editor({ projectId: props.projectId, workspace, device, reducedMotion })),
  );
  const isOutlineOpen = useSignal(pointers.editor.isOutlineOpen);
  const { isWide } = useLayoutClass();

  useEffect(() => pointers.editor.attach(), [pointers]);
  useEffect(() => () => void pointers.cancel(), [pointers]);

  return (
    <PointersContext value={pointers}>
      <View style={styles.screen}>
        <Panels name={props.name} />
        <View style={[styles.fill, isOutlineOpen && !isWide && styles.replaced]}>
          <CanvasHeader {...props} />
          <CanvasArea isWide={isWide} />
        </View>
        {isOutlineOpen && <Outline />}
        <TextGrowthContext value={TEXT_GROWTH.none}>
          <Measurer />
        </TextGrowthContext>
      </View>
    </PointersContext>
  );
}

const CanvasArea = memo(function Area({ isWide }: { isWide: boolean }): ReactElement {
  return (
    <View style={useStyles().fill} {...useCamera(useEditor())}>
      <TextGrowthContext value={TEXT_GROWTH.none}>
        <PresenceLayer>
          <Surface>
            <World />
          </Surface>
        </PresenceLayer>
      </TextGrowthContext>
      <Guidance />
      {isWide ? <WideControls /> : <NarrowControls />}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  fill: { flex: 1, backgroundColor: colors.page },
  replaced: { display: 'none' },
}));
