import { router } from 'expo-router';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactElement, ReactNode } from 'react';

import { HeaderButton } from '@/ui/components/header-button';
import { SegmentedControl } from '@/ui/forms/segmented-control';
import { TabScreen } from '@/ui/layout/tab-screen';

import { LockButton } from './lock-button';

const SECTIONS = [
  { value: 'tasks', label: 'Tasks' },
  { value: 'rewards', label: 'Rewards' },
  { value: 'rules', label: 'Time rules' },
] as const;

interface PlanTabScreenProps {
  section: (typeof SECTIONS)[number]['value'];
  overline: string;
  /** The Add button's label for screen readers, such as "Add task". */
  addLabel: string;
  onAdd: () => void;
  children: ReactNode;
}

/** The frame that the three sections of the Plan tab share. */
export function PlanTabScreen({
  section,
  overline,
  addLabel,
  onAdd,
  children,
}: PlanTabScreenProps): ReactElement {
  const actions = (
    <>
      <HeaderButton
        label="Add"
        accessibilityLabel={addLabel}
        icon={PlusIcon}
        variant="primary"
        onPress={onAdd}
      />
      <LockButton />
    </>
  );

  return (
    <TabScreen overline={overline} title="Plan" actions={actions}>
      <SegmentedControl
        label="Section"
        options={SECTIONS}
        value={section}
        onChange={(value) => router.navigate(`/parent/plan/${value}`)}
      />
      {children}
    </TabScreen>
  );
}
