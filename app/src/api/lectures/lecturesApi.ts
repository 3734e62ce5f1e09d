import {lectureSchema, type Lecture, type LectureFields} from '@plumbline/core';
import {z} from 'zod';
import type {Http} from '../http';

const lecturesAnswer = z.array(lectureSchema);

export function fetchLectures(http: Http): Promise<Lecture[]> {
  return http.request({path: '/lectures'}, lecturesAnswer);
}

export function addLecture(http: Http, body: LectureFields & {id: string}): Promise<Lecture> {
  return http.request({method: 'POST', path: '/lectures', body}, lectureSchema);
}

export function changeLecture(
  http: Http,
  id: string,
  body: Partial<LectureFields>,
): Promise<Lecture> {
  return http.request({method: 'PATCH', path: `/lectures/${id}`, body}, lectureSchema);
}

export function removeLecture(http: Http, id: string): Promise<void> {
  return http.request({method: 'DELETE', path: `/lectures/${id}`}, z.void());
}
