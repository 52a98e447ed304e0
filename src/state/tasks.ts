import type { UseQueryResult } from '@tanstack/react-query';

import {
  getMemberTasks,
  listTaskProgress,
  type MemberTasks,
  type TaskProgress,
} from '@/core/reports/member-tasks';
import type { Task } from '@/core/tasks/task';
import { listTasks } from '@/core/tasks/task-queries';
import type { Day } from '@/core/time/day';

import { useCoreQuery, usePrefetchedQuery } from './core';

export function useTasks(): UseQueryResult<Task[]> {
  return useCoreQuery('tasks', listTasks);
}

export function useMemberTasks(profileId: string): UseQueryResult<MemberTasks> {
  return useCoreQuery('memberTasks', getMemberTasks, profileId);
}

export function usePrefetchedMemberTasks(profileId: string): void {
  usePrefetchedQuery('memberTasks', getMemberTasks, profileId);
}

export function useTaskProgress(profileId: string, day: Day): UseQueryResult<TaskProgress[]> {
  return useCoreQuery('taskProgress', listTaskProgress, profileId, day);
}
