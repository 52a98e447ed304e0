import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';

import { Button } from '@/ui/components/button';
import type { LabelledAction } from '@/ui/components/link-button';
import { Text } from '@/ui/components/text';
import { Illustration, type IllustrationName } from '@/ui/illustrations/illustration';
import { useScreenSize } from '@/ui/layout/dimensions';
import { Column } from '@/ui/layout/stacks';
import { EnterView } from '@/ui/motion/enter-view';

interface TimerMessageProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action: LabelledAction & { icon: Icon };
}

/** Fills the timer screen when there is nothing to count down. */
export function TimerMessage({
  illustration,
  title,
  message,
  action,
}: TimerMessageProps): ReactElement {
  const { isShort } = useScreenSize();

  return (
    <>
      <Column gap="xl" align="center" justify="center" style={{ flexGrow: 1 }}>
        <EnterView animation="pop">
          <Illustration name={illustration} size={isShort ? 160 : 260} />
        </EnterView>
        <Column gap="xs" style={{ maxWidth: 330 }}>
          <Text
            variant={isShort ? 'headline' : 'title'}
            color="onSummary"
            role="heading"
            align="center"
          >
            {title}
          </Text>
          <Text color="onSummarySecondary" align="center">
            {message}
          </Text>
        </Column>
      </Column>
      <Button {...action} variant="accent" />
    </>
  );
}
