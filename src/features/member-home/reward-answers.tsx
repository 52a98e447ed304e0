import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { PiggyBankIcon } from 'phosphor-react-native/src/icons/PiggyBank';
import type { ReactElement } from 'react';

import type { RewardRequest } from '@/core/rewards/reward';
import { ListCard } from '@/ui/components/card';
import { ListRow } from '@/ui/components/list-row';
import { PictureTile } from '@/ui/components/picture-tile';
import { Tag } from '@/ui/components/tag';

function AnswerRow({ request }: { request: RewardRequest }): ReactElement {
  const rowProps = { leading: <PictureTile name={request.icon} size={48} />, title: request.name };

  return request.status === 'given' ? (
    <ListRow
      {...rowProps}
      caption="Enjoy your reward"
      trailing={<Tag label="It’s a yes!" icon={CheckIcon} />}
    />
  ) : (
    <ListRow
      {...rowProps}
      caption="Not this time"
      trailing={<Tag label={`${request.costMin} min back`} icon={PiggyBankIcon} tint="yellow" />}
    />
  );
}

/** Tells a member what parents decided about their requests. */
export function RewardAnswers({ requests }: { requests: RewardRequest[] }): ReactElement | null {
  if (requests.length === 0) {
    return null;
  }

  return (
    <ListCard>
      {requests.map((request) => (
        <AnswerRow key={request.id} request={request} />
      ))}
    </ListCard>
  );
}
