import type { Icon } from 'phosphor-react-native';
import type { ReactElement } from 'react';

import { useScreenSize } from '@/ui/layout/dimensions';

import { Button } from './button';
import { IconButton } from './icon-button';

interface HeaderButtonProps {
  label: string;
  accessibilityLabel?: string;
  icon: Icon;
  variant?: 'primary' | 'secondary';
  /** Shows only the icon on a narrow screen too, beside a title of any length. */
  collapsesWhenNarrow?: boolean;
  onPress: () => void;
}

/** A button beside a title. With large text it shows only its icon, so the title fits. */
export function HeaderButton({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'secondary',
  collapsesWhenNarrow = false,
  onPress,
}: HeaderButtonProps): ReactElement {
  const { hasLargeText, isNarrow } = useScreenSize();

  return hasLargeText || (collapsesWhenNarrow && isNarrow) ? (
    <IconButton label={accessibilityLabel} icon={icon} variant="tinted" onPress={onPress} />
  ) : (
    <Button
      label={label}
      accessibilityLabel={accessibilityLabel}
      icon={icon}
      variant={variant}
      size="small"
      onPress={onPress}
    />
  );
}
