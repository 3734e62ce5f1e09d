import {
  facilityExerciseSchema,
  type ExercisePatch,
  type FacilityExercise,
  type NewExercise,
} from '@plumbline/core';
import type {Http} from '../http';

export function createExercise(http: Http, body: NewExercise): Promise<FacilityExercise> {
  return http.request({method: 'POST', path: '/exercises', body}, facilityExerciseSchema);
}

export function patchExercise(
  http: Http,
  id: string,
  body: ExercisePatch,
): Promise<FacilityExercise> {
  return http.request({method: 'PATCH', path: `/exercises/${id}`, body}, facilityExerciseSchema);
}
