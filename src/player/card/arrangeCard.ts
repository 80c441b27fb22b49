import type { Size } from '../../ui/size';

/** Of a card's two arrangements, sized at a scale of 1, takes the one that `room` lets grow larger. */
export function arrangeCard(
  room: Size,
  inARow: Size,
  stacked: Size,
): { isStacked: boolean; scale: number } {
  const [rowScale, stackedScale] = [inARow, stacked].map(({ width, height }) =>
    Math.min(room.width / width, room.height / height),
  );
  return {
    isStacked: stackedScale > rowScale,
    scale: Math.max(rowScale, stackedScale),
  };
}
