import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { AvatarName, ColourName } from '@/core/pictures';
import { AvatarArt } from '@/ui/illustrations/avatar-art';
import { useTheme } from '@/ui/theme/theme';
import { radius, sizes } from '@/ui/theme/tokens';

const PADDING_FRACTION = 0.05;

interface AvatarProps {
  profile: { avatar: AvatarName; colour: ColourName };
  size?: number;
  /** For an avatar that lies on its own tint. */
  isOnTint?: boolean;
}

export function Avatar({
  profile,
  size = sizes.control,
  isOnTint = false,
}: AvatarProps): ReactElement {
  const { colors, tints } = useTheme();
  const backgroundColor = isOnTint ? colors.tintInset : tints[profile.colour].background;
  const padding = Math.round(size * PADDING_FRACTION);

  return (
    <View
      style={{ width: size, height: size, padding, borderRadius: radius.pill, backgroundColor }}
    >
      <AvatarArt name={profile.avatar} size={size - 2 * padding} />
    </View>
  );
}
