import { containsRect } from '@corkloom/core';
import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useLayoutClass } from '../hooks/useLayoutClass';
import { selectUnsent } from '../store/selectors';
import { viewChanged } from '../store/viewsSlice';
import { HEADER_HEIGHT } from '../theme/layout';
import { fitAll, isAnythingIn } from './actions/navigating';
import { useSignalPart } from './context';
import type { Editor } from './editor/Editor';

const TOOLBAR_HEIGHT = { wide: 88, narrow: 140, typing: 72 };

/** Goes back to the remembered view if it shows anything, and otherwise fits the canvas. */
function openView(editor: Editor): void {
  const { camera, scene, host } = editor;
  const saved = host.workspace.store.getState().views[host.projectId]?.camera;
  const bounds = scene.bounds();
  if (saved) camera.jumpTo(camera.fitting({ ...saved.centre, w: 0, h: 0 }, saved.zoom));
  if (!saved || (bounds && !isAnythingIn(editor, camera.visible())))
    camera.jumpTo(camera.fitting(bounds ?? { x: 0, y: 0, w: 0, h: 0 }));
  camera.settle();
}

/** Brings into view what another device puts on an empty canvas. Gives the way to stop. */
function fitFirstArrivals(editor: Editor): () => void {
  const { camera, host, live } = editor;
  let wasEmpty = !editor.scene.bounds();
  return editor.picture.subscribe(() => {
    const bounds = editor.scene.bounds();
    const isAtWork =
      !!live.hints.get().ink || selectUnsent(host.workspace.store.getState()).length > 0;
    if (wasEmpty && bounds && !isAtWork && !containsRect(camera.visible(), bounds)) fitAll(editor);
    wasEmpty = !bounds;
  });
}

/** Tells the camera about the view that it fills, opens it once, and remembers where it comes to rest. */
export function useCamera(editor: Editor): {
  ref: RefObject<View | null>;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const { camera, host, typing } = editor;
  const ref = useRef<View>(null);
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const { isWide } = useLayoutClass();
  const isTyping = useSignalPart(typing.session, session => session !== null);
  const [height, setHeight] = useState(0);
  const isLaidOut = height > 0;

  useLayoutEffect(() => {
    const toolbar = isWide ? TOOLBAR_HEIGHT.wide : TOOLBAR_HEIGHT[isTyping ? 'typing' : 'narrow'];
    camera.covered = {
      top: insets.top + HEADER_HEIGHT,
      bottom: Math.max(insets.bottom, keyboard) + toolbar,
    };
    typing.keepInView();
  }, [camera, typing, insets, keyboard, isWide, isTyping, height]);

  useEffect(() => {
    if (!isLaidOut) return undefined;
    const stopSaving = camera.resting.subscribe(() =>
      host.workspace.store.dispatch(
        viewChanged({
          projectId: host.projectId,
          camera: { centre: camera.centre(), zoom: camera.zoom },
        }),
      ),
    );
    return () => {
      camera.settle();
      stopSaving();
    };
  }, [camera, host, isLaidOut]);

  useEffect(() => (isLaidOut ? fitFirstArrivals(editor) : undefined), [editor, isLaidOut]);

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen that another covers measures zero.
    if (layout.width === 0) return;
    camera.resize({ w: layout.width, h: layout.height });
    ref.current?.measureInWindow((x, y) => (camera.origin = { x, y }));
    if (!camera.mounted.get()) openView(editor);
    setHeight(layout.height);
  };
  return { ref, onLayout };
}
