import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import {
  getMemberTasks,
  listTaskProgress,
  type MemberTasks,
  type TaskProgress,
} from '@/core/reports/member-tasks';
import type { Task } from '@/core/tasks/task';
import { listTasks } from '@/core/tasks/task-queries';
import type { Day } from '@/core/time/day';

import { getQueryOptions, useCore, useCoreQuery } from './core';

export function useTasks(): UseQueryResult<Task[]> {
  return useCoreQuery('tasks', listTasks);
}

export function useMemberTasks(profileId: string): UseQueryResult<MemberTasks> {
  return useCoreQuery('memberTasks', getMemberTasks, profileId);
}

/** Loads a member's tasks while the calling screen is in front, so that their day opens filled. */
export function usePrefetchedMemberTasks(profileId: string): void {
  useQuery({
    ...getQueryOptions(useCore(), 'memberTasks', getMemberTasks, profileId),
    subscribed: useIsFocused(),
    notifyOnChangeProps: [],
  });
}

export function useTaskProgress(profileId: string, day: Day): UseQueryResult<TaskProgress[]> {
  return useCoreQuery('taskProgress', listTaskProgress, profileId, day);
}
