import type { Cursor, Mp4Layout } from '../../audioIndex';
import type { ByteSource } from '../source';
import { readFragmentPackets } from './fragments';
import { readTablePackets } from './tables';
import type { Packets } from './types';

export const PACKETS_PER_SEEK_POINT = 512;
export const START: Cursor = [0, 0, 0, 0, 0];

export type PacketLists = Pick<Mp4Layout, 'tables' | 'fragments'>;

/** Up to `count` packets: those in the movie's tables, then those in its fragments. */
export async function readPackets(
  source: ByteSource,
  { tables, fragments }: PacketLists,
  cursor: Cursor,
  count: number,
): Promise<Packets> {
  if (fragments && cursor[0] > tables.sizes.count) {
    return readFragmentPackets(source, fragments, cursor, count);
  }
  const head = await readTablePackets(source, tables, cursor, count);
  if (!fragments || head.sizes.length === count) {
    return head;
  }
  const tail = await readFragmentPackets(
    source,
    fragments,
    [tables.sizes.count, fragments.firstOffset, 0, 0, 0],
    count - head.sizes.length,
  );
  return {
    offsets: head.offsets.concat(tail.offsets),
    sizes: head.sizes.concat(tail.sizes),
    next: tail.next,
  };
}
