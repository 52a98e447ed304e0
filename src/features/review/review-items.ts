import { joinCaption } from '@/core/format/phrases';
import { getFullValueMin } from '@/core/reports/report';
import type { PendingRewardRequest, QueueReport } from '@/core/reports/review-queue';

export type ReviewItem = QueueReport | PendingRewardRequest;

export function isReport(item: ReviewItem): item is QueueReport {
  return 'taskId' in item;
}

export function describeItem(item: ReviewItem): { title: string; caption: string } {
  if (!isReport(item)) {
    return {
      title: item.name,
      caption: joinCaption(item.profile.name, 'reward', `${item.costMin} min`),
    };
  }
  return {
    title: item.title,
    caption: joinCaption(
      item.profile.name,
      `${getFullValueMin(item)} min`,
      item.photoUri && 'photo',
      item.note && 'note',
    ),
  };
}
