/** The packets of an ordinary MP4. Its tables stay in the file and are read in windows. */
import type { Cursor, SampleTables } from '../../audioIndex';
import { uintBE } from '../bytes';
import type { ByteSource } from '../source';
import type { Range } from '../types';
import { findBox, readBody, requireBox } from './boxes';
import type { Packets } from './types';

const SIZE_BYTES = 4;
/** First chunk (from one), packets in each chunk, sample description. */
const RUN_BYTES = 12;

type Table = SampleTables['sizes'];

export async function findTables(
  source: ByteSource,
  sampleTable: Range,
): Promise<SampleTables> {
  async function tableIn(
    box: Range,
    countAt: number,
    rowBytes: number,
  ): Promise<Table> {
    const declared = uintBE(await readBody(source, box), countAt, 4);
    const offset = box.start + countAt + 4;
    const room =
      rowBytes > 0 ? Math.floor((box.end - offset) / rowBytes) : declared;
    return { offset, count: Math.min(declared, room) };
  }

  const sizes = await requireBox(source, sampleTable, 'stsz');
  const fixedSize = uintBE(await readBody(source, sizes), 4, 4);
  const runs = await requireBox(source, sampleTable, 'stsc');
  const shortOffsets = await findBox(source, sampleTable, 'stco');
  const offsets =
    shortOffsets ?? (await requireBox(source, sampleTable, 'co64'));
  const chunkOffsetBytes = shortOffsets ? 4 : 8;
  return {
    fixedSize,
    sizes: await tableIn(sizes, 8, fixedSize > 0 ? 0 : SIZE_BYTES),
    chunkRuns: await tableIn(runs, 4, RUN_BYTES),
    chunkOffsets: await tableIn(offsets, 4, chunkOffsetBytes),
    chunkOffsetBytes,
  };
}

export async function readTablePackets(
  source: ByteSource,
  tables: SampleTables,
  cursor: Cursor,
  wanted: number,
): Promise<Packets> {
  const [first, firstChunk, firstRun] = cursor;
  const { fixedSize, chunkOffsetBytes } = tables;
  const count = Math.min(wanted, tables.sizes.count - first);

  /** No more chunks or runs can begin than there are packets. */
  function readRows(
    table: Table,
    from: number,
    rowBytes: number,
  ): Promise<Uint8Array> {
    const rows = Math.min(count + 1, table.count - from);
    return source.read(table.offset + from * rowBytes, rows * rowBytes);
  }
  const [sizeRows, runRows, offsetRows] = await Promise.all([
    readRows(tables.sizes, first, fixedSize > 0 ? 0 : SIZE_BYTES),
    readRows(tables.chunkRuns, firstRun, RUN_BYTES),
    readRows(tables.chunkOffsets, firstChunk, chunkOffsetBytes),
  ]);

  const offsets = [];
  const sizes = [];
  let [, chunk, run, place, offset] = cursor;
  while (sizes.length < count && chunk < tables.chunkOffsets.count) {
    const nextRunAt = (run + 1 - firstRun) * RUN_BYTES;
    if (
      nextRunAt < runRows.length &&
      uintBE(runRows, nextRunAt, 4) <= chunk + 1
    ) {
      run++;
    }
    if (place === 0) {
      offset = uintBE(
        offsetRows,
        (chunk - firstChunk) * chunkOffsetBytes,
        chunkOffsetBytes,
      );
    }
    const packetsInChunk = uintBE(runRows, (run - firstRun) * RUN_BYTES + 4, 4);
    for (; place < packetsInChunk && sizes.length < count; place++) {
      const size: number =
        fixedSize || uintBE(sizeRows, sizes.length * SIZE_BYTES, SIZE_BYTES);
      offsets.push(offset);
      sizes.push(size);
      offset += size;
    }
    if (place >= packetsInChunk) {
      chunk++;
      place = 0;
    }
  }
  return {
    offsets,
    sizes,
    next: [first + sizes.length, chunk, run, place, offset],
  };
}
