import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { type LabelledAction, LinkButton } from '@/ui/components/link-button';
import { Text } from '@/ui/components/text';
import { useAnnouncement } from '@/ui/components/use-announcement';
import { CONTENT_STYLE, useBottomInset, useTabBarClearance } from '@/ui/layout/dimensions';
import { EnterView } from '@/ui/motion/enter-view';
import { createStyles, useTheme } from '@/ui/theme/theme';
import { radius, shadows, sizes, spacing } from '@/ui/theme/tokens';

const TONE_ICONS = { success: CheckCircleIcon, error: WarningCircleIcon };

export interface ToastMessage {
  tone: keyof typeof TONE_ICONS;
  text: string;
  action?: LabelledAction;
}

export function Toast({
  tone,
  text,
  action,
  onHide,
}: ToastMessage & { onHide: () => void }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottom = useTabBarClearance();
  const bottomInset = useBottomInset();
  const ToneIcon = TONE_ICONS[tone];
  useAnnouncement(text);

  return (
    <KeyboardStickyView offset={{ opened: bottomInset }} style={[styles.frame, { bottom }]}>
      <EnterView style={styles.toast}>
        <ToneIcon
          size={22}
          weight="fill"
          color={tone === 'error' ? colors.accent : colors.onInverse}
        />
        <Text
          variant="label"
          color="onInverse"
          role="alert"
          suppressHighlighting
          onPress={onHide}
          style={styles.text}
        >
          {text}
        </Text>
        {action && (
          <LinkButton
            label={action.label}
            color="accent"
            onPress={() => {
              onHide();
              action.onPress();
            }}
          />
        )}
      </EnterView>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { ...CONTENT_STYLE, position: 'absolute', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.mainButton,
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, paddingVertical: spacing.md },
}));
