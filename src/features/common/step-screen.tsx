import type { ReactElement, ReactNode } from 'react';

import { PageScreen } from '@/ui/layout/page-screen';
import { useBackButton } from '@/ui/navigation/use-back-button';

export interface StepProps {
  /** The flow's name, or its progress bar. */
  title: string | ReactElement;
  onBack: () => void;
}

/** One step of a flow that has a single route. Android's back button goes to the previous step. */
export function StepScreen({
  title,
  onBack,
  footer,
  children,
}: StepProps & { footer?: ReactNode; children: ReactNode }): ReactElement {
  useBackButton(onBack);

  return (
    <PageScreen title={title} onExit={onBack} footer={footer}>
      {children}
    </PageScreen>
  );
}
