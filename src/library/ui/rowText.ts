import { keyOf } from '../../chart/lookups';
import { formatTime } from '../../common/time';
import { keyName } from '../../theory/names';
import { formatDay } from '../dates';
import type { ProjectStatus } from '../librarySlice';
import type { Project } from '../types';

const BADGES: Record<ProjectStatus, string> = {
  pending: 'Pending',
  waiting: 'Waiting',
  analyzing: 'Analyzing',
  done: 'Ready',
  failed: 'Failed',
};

/** `3:34 · A major · Opened today`. The key is the recorded one, whatever the capo and transpose. */
export function detailsOf(project: Project, now: Date): string {
  const key = project.analysisState === 'done' ? [keyName(keyOf(project))] : [];
  const opened =
    project.openedAt === null
      ? 'Not opened yet'
      : `Opened ${formatDay(new Date(project.openedAt), now)}`;
  return [formatTime(project.durationMs), ...key, opened].join(' · ');
}

export function badgeOf(status: ProjectStatus, percent: number): string {
  return status === 'analyzing'
    ? `${BADGES[status]} ${percent}%`
    : BADGES[status];
}

export function retryHintOf(failureReason: string): string {
  return `${failureReason.replace(/\.$/, '')}. Tap to retry.`;
}
