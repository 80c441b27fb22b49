/** Finds boxes by their headers alone: a table or a cover is never read whole. */
import { assertReadable } from '../../errors';
import { textAt, uintBE } from '../bytes';
import type { ByteSource } from '../source';
import type { Range } from '../types';

const LONG_HEADER_BYTES = 16;
const MAX_CHILDREN = 1024;
const MAX_BODY_BYTES = 1024;

/** The range is the box's body. */
type Box = Range & { type: string };

/** Null when no box starts at `offset`. One that overruns `end` is cut to it. */
export async function boxAt(
  source: ByteSource,
  offset: number,
  end: number,
): Promise<Box | null> {
  return boxOf(await readBody(source, { start: offset, end }), offset, end);
}

function boxOf(header: Uint8Array, offset: number, end: number): Box | null {
  const isLong = header.length >= 4 && uintBE(header, 0, 4) === 1;
  const headerBytes = isLong ? LONG_HEADER_BYTES : 8;
  if (header.length < headerBytes) {
    return null;
  }
  const size =
    (isLong ? uintBE(header, 8, 8) : uintBE(header, 0, 4)) || end - offset;
  if (size < headerBytes) {
    return null;
  }
  return {
    type: textAt(header, 4),
    start: offset + headerBytes,
    end: Math.min(end, offset + size),
  };
}

/** The boxes in `parent`, as far as the first of `lastType`. */
export async function childrenOf(
  source: ByteSource,
  parent: Range,
  lastType?: string,
): Promise<Box[]> {
  const children: Box[] = [];
  let offset = parent.start;
  // Small boxes share one read: a fragmented file has thousands of them.
  let ahead: Uint8Array = new Uint8Array(0);
  while (offset < parent.end && children.length < MAX_CHILDREN) {
    if (ahead.length < LONG_HEADER_BYTES) {
      ahead = await readBody(source, { start: offset, end: parent.end });
    }
    const box = boxOf(ahead, offset, parent.end);
    if (!box) {
      break;
    }
    children.push(box);
    ahead = ahead.subarray(box.end - offset);
    offset = box.type === lastType ? parent.end : box.end;
  }
  return children;
}

/** `path` is types joined by slashes: `mdia/minf/stbl`. */
export async function findBox(
  source: ByteSource,
  parent: Range,
  path: string,
): Promise<Range | null> {
  let found = parent;
  for (const type of path.split('/')) {
    const last = (await childrenOf(source, found, type)).pop();
    if (last?.type !== type) {
      return null;
    }
    found = last;
  }
  return found;
}

export async function requireBox(
  source: ByteSource,
  parent: Range,
  path: string,
): Promise<Range> {
  const box = await findBox(source, parent, path);
  assertReadable(box);
  return box;
}

/** The start of the body, which is all there is of a small box. */
export function readBody(source: ByteSource, box: Range): Promise<Uint8Array> {
  return source.read(box.start, Math.min(box.end - box.start, MAX_BODY_BYTES));
}

/**
 * The field after a header box's two dates, whose width goes by its version: the
 * time scale in `mvhd` and `mdhd`, and the track's id in `tkhd`.
 */
export async function readFieldAfterDates(
  source: ByteSource,
  parent: Range,
  path: string,
): Promise<number> {
  const body = await readBody(source, await requireBox(source, parent, path));
  return uintBE(body, body[0] === 1 ? 20 : 12, 4);
}
