import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getClassProgress, listClasses } from '@/api/classesApi';
import { hasErrorCode, type SendRequest } from '@/api/client';
import type { ServerEvent } from '@/api/liveUpdates';
import type { ClassOverview, Schemas } from '@/api/types';

import { useStores } from './useStores';

const CLASSES_KEY = ['classes'];

export function useClassListQuery(): UseQueryResult<Schemas['ClassList']> {
  const { sendRequest } = useStores().teacherSession;
  return useQuery({ queryKey: CLASSES_KEY, queryFn: () => listClasses(sendRequest) });
}

async function fetchClassOverview(
  sendRequest: SendRequest,
  classId: string,
): Promise<ClassOverview | null> {
  try {
    return await getClassProgress(sendRequest, classId);
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** The data is null once the class is deleted. */
export function useClassQuery(classId: string): UseQueryResult<ClassOverview | null> {
  const { sendRequest } = useStores().teacherSession;
  return useQuery({
    queryKey: [...CLASSES_KEY, classId],
    queryFn: () => fetchClassOverview(sendRequest, classId),
  });
}

/** Returns a function that refetches the class queries on screen, or those that `event` affects. */
export function useClassRefresh(): (event?: ServerEvent) => Promise<void> {
  const queryClient = useQueryClient();
  return async (event) => {
    const isResult = event?.name === 'class:changed' && event.cause === 'result';
    const queryKey = isResult ? [...CLASSES_KEY, event.classId] : CLASSES_KEY;
    // Invalidation alone would reuse a first fetch that started before the change.
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  };
}

/** Sends a request as the teacher, then refetches: a timed-out request may have been applied too. */
export function useClassMutation<Result, Variables = void>(
  request: (sendRequest: SendRequest, variables: Variables) => Promise<Result>,
  onSuccess: () => void,
): UseMutationResult<Result, Error, Variables> {
  const { sendRequest } = useStores().teacherSession;
  const refreshClasses = useClassRefresh();
  return useMutation({
    mutationFn: (variables) => request(sendRequest, variables),
    onSuccess,
    onSettled: () => void refreshClasses(),
  });
}
