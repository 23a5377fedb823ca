import {useRef, useState, type MouseEvent, type PointerEvent} from 'react';
import type {Point} from './projection.utils';

const DRAG_THRESHOLD_PX = 4;
const NO_OFFSET: Point = {x: 0, y: 0};

interface DragCallbacks {
  onPress: (event: MouseEvent) => void;
  onDragEnd: (offset: Point) => void;
}

/** Distinguishes a press from a drag. `offset` is the distance of the drag in progress. */
export function useDrag({onPress, onDragEnd}: DragCallbacks) {
  const start = useRef(NO_OFFSET);
  const hasDragged = useRef(false);
  const [offset, setOffset] = useState(NO_OFFSET);

  const getOffset = (event: PointerEvent): Point => ({
    x: event.clientX - start.current.x,
    y: event.clientY - start.current.y,
  });
  const hasCapture = (event: PointerEvent) =>
    event.currentTarget.hasPointerCapture(event.pointerId);

  const handlers = {
    onPointerDown(event: PointerEvent) {
      event.stopPropagation();
      event.currentTarget.setPointerCapture(event.pointerId);
      start.current = {x: event.clientX, y: event.clientY};
      hasDragged.current = false;
    },
    onPointerMove(event: PointerEvent) {
      const {x, y} = getOffset(event);
      if (hasCapture(event) && Math.hypot(x, y) > DRAG_THRESHOLD_PX) {
        hasDragged.current = true;
        setOffset({x, y});
      }
    },
    onPointerUp(event: PointerEvent) {
      if (hasCapture(event) && hasDragged.current) {
        onDragEnd(getOffset(event));
      }
      setOffset(NO_OFFSET);
    },
    onPointerCancel: () => setOffset(NO_OFFSET),
    onClick(event: MouseEvent) {
      event.stopPropagation();
      if (!hasDragged.current) {
        onPress(event);
      }
    },
  };

  return {offset, handlers};
}
