import { useAppDispatch } from '../app/hooks';
import { usePlayer } from './playerContext';
import { sheetChanged, type SheetName } from './playerSlice';

/** Opens a sheet about the moment being played. */
export function useOpenSheet(): (name: SheetName) => void {
  const dispatch = useAppDispatch();
  const { deck } = usePlayer();
  return name => dispatch(sheetChanged({ name, atMs: deck.positionMs() }));
}
