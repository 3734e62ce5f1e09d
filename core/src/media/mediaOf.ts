import {sortBy} from 'es-toolkit';
import type {Chart, MediaItem} from '../records';

/** An assessment's photos and clips, or with null the pages of the paper chart, oldest first. */
export function mediaUnder(chart: Chart, assessmentId: string | null): MediaItem[] {
  return sortBy(
    chart.media.filter(item => item.assessmentId === assessmentId),
    ['createdAt', 'id'],
  );
}
