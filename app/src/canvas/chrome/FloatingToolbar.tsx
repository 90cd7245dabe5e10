import { clamp, overlaps } from '@corkloom/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { boundsOfIds } from '../actions/navigating';
import { usePointers, useSignal, useSignalPart } from '../context';
import { SelectionToolbar } from './SelectionToolbar';

const LANE = { w: 340, h: 48 };
/** Clears the link handles. */
const GAP = 38;

/** The selection's toolbar, above the selection. It steps aside while the view or the selection moves. */
export function FloatingToolbar(): ReactElement | null {
  const { editor, activity } = usePointers();
  const { camera } = editor;
  const isStill = useSignalPart(camera.motion, motion => motion === 'rest');
  const isIdle = useSignalPart(activity, name => name === 'idle' || name === 'pointing');
  const selection = useSignal(editor.selection);
  const view = useSignal(camera.resting);
  useSignal(editor.picture);

  const bounds = boundsOfIds(editor, selection);
  if (!bounds) return null;
  const shown = camera.toScreen(bounds, view);
  const clearing = camera.clearing();
  const above = shown.y - GAP - LANE.h;
  const below = shown.y + shown.h + GAP;
  const lowest = clearing.y + clearing.h - LANE.h;
  const place = {
    left: clamp(shown.x + (shown.w - LANE.w) / 2, 0, camera.size.w - LANE.w),
    top: clamp(above >= clearing.y || below > lowest ? above : below, clearing.y, lowest),
  };
  const isShown = isStill && isIdle && overlaps(shown, { x: 0, y: 0, ...camera.size });
  return (
    <View style={[styles.lane, isShown ? place : styles.hidden]}>
      <ToolbarOnceShown isShown={isShown} />
    </View>
  );
}

/** A drag selects what it lifts, and mounting the toolbar then would hold up its first frame. */
function ToolbarOnceShown({ isShown }: { isShown: boolean }): ReactElement | null {
  const [wasShown, setWasShown] = useState(isShown);
  if (isShown && !wasShown) setWasShown(true);
  return wasShown ? <SelectionToolbar /> : null;
}

const styles = StyleSheet.create({
  lane: { position: 'absolute', width: LANE.w, alignItems: 'center', pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
