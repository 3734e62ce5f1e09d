import type {MediaView} from '@plumbline/core';
import type {TFunction} from 'i18next';
import {slotOf} from '../picture/pictureSet';

/** "Right acromion" */
export function pointTitle(name: string, t: TFunction): string {
  const [part, side] = name.split('.');
  return t(`posture:points.${part}.name`, {context: side});
}

export function pointHint(name: string, view: MediaView, t: TFunction): string {
  return t(`posture:points.${name.split('.')[0]}.hint`, {context: slotOf(view)});
}
