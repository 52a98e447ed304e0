import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { joinCaption } from '@/core/format/phrases';
import { importPack, isImported, type Pack, PACKS } from '@/core/tasks/packs';
import { CatalogScreen } from '@/features/common/catalog-screen';
import { PageFallback } from '@/features/common/query-view';
import { useDateFormatter } from '@/state/app-status';
import { useCore } from '@/state/core';
import { useTasks } from '@/state/tasks';
import { Card } from '@/ui/components/card';
import { Text } from '@/ui/components/text';
import { PackIllustration } from '@/ui/illustrations/pack-illustration';
import { Column, Row } from '@/ui/layout/stacks';

import { describeSchedule } from './task-captions';

function PackHeader({ pack }: { pack: Pack }): ReactElement {
  return (
    <Card tint={pack.colour}>
      <Row gap="md">
        <PackIllustration name={pack.id} size={92} />
        <Column fill gap="xxs">
          <Text variant="overline" tint={pack.colour}>
            {pack.ageHint}
          </Text>
          <Text>{pack.description}</Text>
        </Column>
      </Row>
    </Card>
  );
}

export function PackScreen(): ReactElement {
  const { runCommand } = useCore();
  const dateFormatter = useDateFormatter();
  const tasksQuery = useTasks();
  const { packId } = useLocalSearchParams<{ packId: string }>();
  const pack = PACKS.find(({ id }) => id === packId);

  if (!pack) {
    return <Redirect href="/parent/packs" />;
  }
  if (!tasksQuery.data) {
    return <PageFallback title={pack.title} query={tasksQuery} />;
  }

  const items = pack.tasks.map((packTask) => ({
    key: packTask.key,
    title: packTask.title,
    caption: joinCaption(`${packTask.valueMin} min`, describeSchedule(packTask, dateFormatter)),
    icon: packTask.icon,
    isAdded: isImported(packTask, tasksQuery.data),
  }));

  return (
    <CatalogScreen
      title={pack.title}
      noun="task"
      items={items}
      isPreselected
      onAdd={(taskKeys, assignedProfileIds) =>
        runCommand(importPack, { packId: pack.id, taskKeys, assignedProfileIds })
      }
      listHref="/parent/plan/tasks"
    >
      <PackHeader pack={pack} />
    </CatalogScreen>
  );
}
