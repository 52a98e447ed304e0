import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Text } from '@/ui/components/text';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { AfterFirstFrame } from '@/ui/layout/after-first-frame';
import { Confetti } from '@/ui/motion/confetti';
import { EnterView } from '@/ui/motion/enter-view';
import { useHasElapsed } from '@/ui/motion/use-has-elapsed';
import { createStyles } from '@/ui/theme/theme';
import { motion, radius, shadows, spacing } from '@/ui/theme/tokens';

export interface CelebrationMessage {
  picture: ReactElement;
  title: string;
  text: string;
}

/** A short card with confetti over the screen. A tap anywhere ends it early. */
export function Celebration({
  picture,
  title,
  text,
  onHide,
}: CelebrationMessage & { onHide: () => void }): ReactElement {
  const styles = useStyles();
  const acceptsTaps = useHasElapsed(motion.doubleTapMs);
  useAnnouncement(`${title} ${text}`);

  return (
    <Pressable
      role="button"
      accessibilityHint="Closes this message"
      disabled={!acceptsTaps}
      onPress={onHide}
      style={styles.scrim}
    >
      <AfterFirstFrame>
        <Confetti />
      </AfterFirstFrame>
      <EnterView animation="pop" style={styles.card}>
        {picture}
        <Text variant="headline" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {text}
        </Text>
      </EnterView>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
    overflow: 'hidden',
  },
  card: {
    alignItems: 'center',
    gap: spacing.xxs,
    width: 272,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  title: { marginTop: spacing.sm },
}));
