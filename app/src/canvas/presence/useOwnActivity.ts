import { NO_ACTIVITY, type Point } from '@corkloom/core';
import { useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';
import { useServices } from '../../services';
import { useEditor } from '../context';
import { Signal } from '../editor/Signal';
import { followPointer } from './followPointer';

/** Tells the others where this person points and types. Gives the props for a view around the surface. */
export function useOwnActivity(hasCompany: boolean): ViewProps {
  const { presence } = useServices().backend.realtime;
  const { camera, typing } = useEditor();
  const [pointer] = useState(() => new Signal<Point | null>(null));

  useEffect(() => {
    if (!hasCompany) return undefined;
    const tell = (): void => {
      const at = pointer.get();
      const world = at && camera.toWorld({ x: at.x - camera.origin.x, y: at.y - camera.origin.y });
      presence?.act({
        cursor: world && { x: Math.round(world.x), y: Math.round(world.y) },
        editingId: typing.session.get()?.id ?? null,
      });
    };
    const stops = [pointer, camera.view, typing.session].map(signal => signal.subscribe(tell));
    tell();
    return () => {
      for (const stop of stops) stop();
      pointer.set(null);
      presence?.act(NO_ACTIVITY);
    };
  }, [hasCompany, presence, camera, typing, pointer]);

  return hasCompany ? followPointer(at => pointer.set(at)) : {};
}
