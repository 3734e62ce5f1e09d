import type {Lecture, LectureFields} from '@plumbline/core';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {addLecture, changeLecture, fetchLectures, removeLecture} from '../api/lectures/lecturesApi';
import {useSession} from '../session/contexts';
import {KEPT_OFFLINE} from '../session/queryCache';

const queryKey = ['lectures'];

export function useLectures(): UseQueryResult<Lecture[]> {
  const {http} = useSession();
  return useQuery({queryKey, queryFn: () => fetchLectures(http), ...KEPT_OFFLINE});
}

interface LectureCommands {
  add: (id: string, fields: LectureFields) => Promise<void>;
  change: (id: string, fields: Partial<LectureFields>) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

/** These need the network, and reject without it. */
export function useLectureCommands(): LectureCommands {
  const {http, queryClient} = useSession();
  const refresh = (): Promise<void> => queryClient.invalidateQueries({queryKey});
  return {
    add: (id, fields) => addLecture(http, {id, ...fields}).then(refresh),
    change: (id, fields) => changeLecture(http, id, fields).then(refresh),
    remove: id => removeLecture(http, id).then(refresh),
  };
}
