import {
  classBoardSchema,
  classSessionSchema,
  type ClassBoard,
  type ClassSession,
} from '@plumbline/core';
import {z} from 'zod';
import type {Http} from '../http';

const boardAnswer = classBoardSchema.optional();

export function fetchClasses(http: Http): Promise<ClassSession[]> {
  return http.request({path: '/classes'}, z.array(classSessionSchema));
}

/** Undefined when nothing has changed since `revision`. */
export function fetchBoard(
  http: Http,
  id: string,
  revision?: string,
): Promise<ClassBoard | undefined> {
  return http.request({path: `/classes/${id}/submissions`, query: {revision}}, boardAnswer);
}

export function openClass(http: Http, body: {id: string; name: string}): Promise<ClassSession> {
  return http.request({method: 'POST', path: '/classes', body}, classSessionSchema);
}

export function joinClass(http: Http, code: string): Promise<ClassSession> {
  return http.request(
    {method: 'POST', path: `/classes/${encodeURIComponent(code)}/join`},
    classSessionSchema,
  );
}

export function listSubjects(http: Http, id: string, subjects: string[]): Promise<ClassSession> {
  return http.request(
    {method: 'PATCH', path: `/classes/${id}`, body: {subjects}},
    classSessionSchema,
  );
}

export function closeClass(http: Http, id: string): Promise<ClassSession> {
  return http.request({method: 'POST', path: `/classes/${id}/close`}, classSessionSchema);
}

export function fetchMarksSheet(http: Http, id: string, language: string): Promise<Uint8Array> {
  return http.request(
    {path: `/classes/${id}/export`, query: {language}, bytes: true},
    z.instanceof(Uint8Array),
  );
}
