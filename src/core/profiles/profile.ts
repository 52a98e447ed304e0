import type { profiles } from '@/core/database/schema';

export type Profile = typeof profiles.$inferSelect & { isReadOnly: boolean };

export function isUsableProfile(profile: Profile): boolean {
  return !profile.archived && !profile.isReadOnly;
}

/** An empty `assignedProfileIds` assigns a task or reward to everyone. */
export function isAssignedTo(item: { assignedProfileIds: string[] }, profileId: string): boolean {
  return item.assignedProfileIds.length === 0 || item.assignedProfileIds.includes(profileId);
}
