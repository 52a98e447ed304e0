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
  onPress: () => void;
}

/** A button beside a screen's title. With large text it shows only its icon, so the title fits. */
export function HeaderButton({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'secondary',
  onPress,
}: HeaderButtonProps): ReactElement {
  const { hasLargeText } = useScreenSize();

  return hasLargeText ? (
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
