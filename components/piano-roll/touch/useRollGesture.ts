import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture, type TouchData } from 'react-native-gesture-handler';

import type { Point } from '../geometry';
import { findArea } from '../hitTesting';
import { startFlagTouch } from './flagTouch';
import { startGridTouch } from './gridTouch';
import { startHeaderTouch } from './headerTouch';
import { startKeyTouch } from './keyTouch';
import { startOctaveTouch } from './octaveTouch';
import type { TouchContext, TouchSession } from './touchSession';

function startSession(point: Point, context: TouchContext): TouchSession | null {
  if (context.stores.editorStore.getState().isLocked) return null;
  const area = findArea(context.geometry, point);
  switch (area) {
    case 'keys':
      return startKeyTouch(point, context);
    case 'octaveRows':
      return startOctaveTouch(point, context);
    case 'header':
      return startHeaderTouch(point, context);
    case 'grid':
      return startGridTouch(point, context);
    case 'accent':
    case 'slide':
      return startFlagTouch(area, point, context);
    case null:
      return null;
  }
}

/** Gives each finger its own session, so that two thumbs can alternate on the keys. */
function createRollGesture(context: TouchContext): { gesture: PanGesture; cancelAll: () => void } {
  const sessions = new Map<number, TouchSession>();

  function endSession(touchId: number): void {
    sessions.get(touchId)?.dispose?.();
    sessions.delete(touchId);
  }

  function handleDown(touch: TouchData): void {
    endSession(touch.id);
    const session = startSession(touch, context);
    if (session) sessions.set(touch.id, session);
  }

  // A finger rolls as it lifts, so the release commits what was last shown, not its own position.
  function handleUp(touch: TouchData): void {
    sessions.get(touch.id)?.commit?.();
    endSession(touch.id);
  }

  // Touch events arrive without activation. An active Pan cancels the presses of other fingers,
  // so the default `minDistance` stays: a tap on a key can then overlap a tap on Rest or Tie.
  const gesture = Gesture.Pan()
    .withTestId('piano-roll-gesture')
    .runOnJS(true)
    .onTouchesDown(({ changedTouches }) => changedTouches.forEach(handleDown))
    .onTouchesMove(({ changedTouches }) =>
      changedTouches.forEach((touch) => sessions.get(touch.id)?.move(touch)),
    )
    .onTouchesUp(({ changedTouches }) => changedTouches.forEach(handleUp))
    .onTouchesCancelled(({ changedTouches }) => changedTouches.forEach(({ id }) => endSession(id)));

  return { gesture, cancelAll: () => [...sessions.keys()].forEach(endSession) };
}

export function useRollGesture({ geometry, touchStore, stores }: TouchContext): PanGesture {
  const { gesture, cancelAll } = useMemo(
    () => createRollGesture({ geometry, touchStore, stores }),
    [geometry, touchStore, stores],
  );
  // A rotation or a closing view must not leave a Monitor note sounding.
  useEffect(() => cancelAll, [cancelAll]);
  return gesture;
}
