import { type Href, router } from 'expo-router';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { type ReactElement, type ReactNode, useState } from 'react';

import { formatCount } from '@/core/format/quantities';
import type { IconName } from '@/core/pictures';
import { Button } from '@/ui/components/button';
import { ListCard } from '@/ui/components/card';
import { ListRow } from '@/ui/components/list-row';
import { PictureTile } from '@/ui/components/picture-tile';
import { Tag } from '@/ui/components/tag';
import { ChoiceRow } from '@/ui/forms/choice-row';
import { toggleValue } from '@/ui/forms/options';
import { PageScreen } from '@/ui/layout/page-screen';
import { useFeedback } from '@/ui/overlays/feedback';

import { AssigneeField } from './profile-chips';
import { useAction } from './use-action';

interface CatalogItem {
  key: string;
  title: string;
  caption: string;
  icon: IconName;
  isAdded: boolean;
}

interface CatalogScreenProps {
  title: string;
  /** What an item is called, in the singular. */
  noun: string;
  items: CatalogItem[];
  isPreselected: boolean;
  /** Resolves to the number of items that it added. */
  onAdd: (keys: string[], assignedProfileIds: string[]) => Promise<number>;
  /** The list that shows the added items. */
  listHref: Href;
  /** Shown above the items. */
  children: ReactNode;
}

/** Lets a parent choose which ready-made tasks or rewards to add. */
export function CatalogScreen({
  title,
  noun,
  items,
  isPreselected,
  onAdd,
  listHref,
  children,
}: CatalogScreenProps): ReactElement {
  const { showSuccess } = useFeedback();
  const availableKeys = items.filter((item) => !item.isAdded).map((item) => item.key);
  const [selectedKeys, setSelectedKeys] = useState(isPreselected ? availableKeys : []);
  const [assignedProfileIds, setAssignedProfileIds] = useState<string[]>([]);

  const addAction = useAction(async () => {
    const addedCount = await onAdd(selectedKeys, assignedProfileIds);
    setSelectedKeys([]);
    showSuccess(`${formatCount(addedCount, noun)} added`);
    router.dismissTo(listHref);
  });
  const emptyLabel =
    availableKeys.length === 0 ? 'You have all of these' : `Choose a ${noun} to add`;
  const addLabel =
    selectedKeys.length === 0 ? emptyLabel : `Add ${formatCount(selectedKeys.length, noun)}`;

  return (
    <PageScreen
      title={title}
      footer={
        <Button label={addLabel} disabled={selectedKeys.length === 0} onPress={addAction.run} />
      }
    >
      {children}
      {availableKeys.length > 0 && (
        <AssigneeField value={assignedProfileIds} onChange={setAssignedProfileIds} />
      )}
      <ListCard>
        {items.map(({ key, icon, isAdded, ...text }) =>
          isAdded ? (
            <ListRow
              key={key}
              {...text}
              leading={<PictureTile name={icon} />}
              trailing={<Tag label="Added" icon={CheckIcon} />}
            />
          ) : (
            <ChoiceRow
              key={key}
              {...text}
              role="checkbox"
              leading={<PictureTile name={icon} />}
              isSelected={selectedKeys.includes(key)}
              onPress={() => setSelectedKeys(toggleValue(selectedKeys, key))}
            />
          ),
        )}
      </ListCard>
    </PageScreen>
  );
}
