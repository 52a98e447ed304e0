import type { ReactElement } from 'react';

import { joinCaption } from '@/core/format/phrases';
import { formatCount } from '@/core/format/quantities';
import type { HistoryFilter } from '@/core/history/history-filter';
import type { TopTask } from '@/core/history/insights';
import { useInsights } from '@/state/history';
import { Banner } from '@/ui/components/banner';
import { ListCard } from '@/ui/components/card';
import { ListRow } from '@/ui/components/list-row';
import { PictureTile } from '@/ui/components/picture-tile';
import { Tag } from '@/ui/components/tag';
import { Disclosure } from '@/ui/forms/disclosure';

import { InsightsChart } from './insights-chart';

function TopTasks({ tasks }: { tasks: TopTask[] }): ReactElement | null {
  const [firstTask] = tasks;
  if (!firstTask) {
    return null;
  }

  return (
    <Disclosure
      title="Most done tasks"
      summary={joinCaption(firstTask.title, formatCount(firstTask.doneCount, 'time'))}
    >
      <ListCard>
        {tasks.map(({ title, icon, doneCount }) => (
          <ListRow
            key={title}
            title={title}
            leading={icon && <PictureTile name={icon} size={40} />}
            trailing={<Tag label={formatCount(doneCount, 'time')} />}
          />
        ))}
      </ListCard>
    </Disclosure>
  );
}

export function InsightsSection({ filter }: { filter: HistoryFilter }): ReactElement | null {
  const { data: insights, isError, refetch } = useInsights(filter);

  if (isError) {
    return (
      <Banner
        tone="warning"
        message="The chart didn’t load."
        action={{ label: 'Reload chart', onPress: () => void refetch() }}
      />
    );
  }
  if (!insights) {
    return null;
  }
  return (
    <>
      <InsightsChart insights={insights} />
      <TopTasks tasks={insights.topTasks} />
    </>
  );
}
