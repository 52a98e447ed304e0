import type { ComponentProps, ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/ui/components/empty-state';
import { CONTENT_STYLE, useBottomInset } from '@/ui/layout/dimensions';
import { ScreenFrame } from '@/ui/layout/screen-frame';

/** A whole screen for one message. It needs no database, navigator or overlay. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  const paddingBottom = useBottomInset();

  return (
    <ScreenFrame>
      <ScrollView contentContainerStyle={[CONTENT_STYLE, { flexGrow: 1, paddingBottom }]}>
        <EmptyState {...props} />
      </ScrollView>
    </ScreenFrame>
  );
}
