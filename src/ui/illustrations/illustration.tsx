import { memo, type ReactElement } from 'react';
import { Circle, Ellipse } from 'react-native-svg';

import { useTheme } from '@/ui/theme/theme';

import { SquareCanvas } from './art-canvas';
import { EMPTY_STATE_DRAWINGS } from './drawings/empty-states';
import { IDLE_STATE_DRAWINGS } from './drawings/idle-states';
import { STATUS_STATE_DRAWINGS } from './drawings/status-states';
import { SUCCESS_STATE_DRAWINGS } from './drawings/success-states';

const DRAWINGS = {
  ...EMPTY_STATE_DRAWINGS,
  ...IDLE_STATE_DRAWINGS,
  ...STATUS_STATE_DRAWINGS,
  ...SUCCESS_STATE_DRAWINGS,
};

export type IllustrationName = keyof typeof DRAWINGS;

interface IllustrationProps {
  name: IllustrationName;
  size: number;
}

export const Illustration = memo(function Illustration({
  name,
  size,
}: IllustrationProps): ReactElement {
  const { colors } = useTheme();

  return (
    <SquareCanvas size={size} viewBoxSize={200}>
      <Circle cx={100} cy={100} r={100} fill={colors.primaryTint} />
      <Ellipse cx={100} cy={166} rx={68} ry={6} fill={colors.primary} fillOpacity={0.09} />
      {DRAWINGS[name]}
    </SquareCanvas>
  );
});
