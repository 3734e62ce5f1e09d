import {sortBy} from 'es-toolkit';
import type {Chart, MediaItem} from '../records';

/** An assessment's photos and clips, oldest first; or with null, the paper chart's pages in order. */
export function mediaUnder(chart: Chart, assessmentId: string | null): MediaItem[] {
  return sortBy(
    chart.media.filter(item => item.assessmentId === assessmentId),
    ['page', 'createdAt', 'id'],
  );
}
