import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PinCheck } from '@/features/common/pin/pin-check';
import { useParentMode } from '@/state/parent-mode';
import { Button } from '@/ui/components/button';
import { PageScreen } from '@/ui/layout/page-screen';

export function PinScreen(): ReactElement {
  const { unlock } = useParentMode();

  return (
    <PageScreen
      exitButton="close"
      footer={
        <Button
          label="Forgot PIN?"
          variant="plain"
          onPress={() => router.navigate('/pin/recover')}
        />
      }
    >
      <PinCheck title="Parent PIN" onVerified={unlock} />
    </PageScreen>
  );
}
