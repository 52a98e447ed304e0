import { memo, type ReactElement } from 'react';

import { SquareCanvas } from './art-canvas';
import { HOUSEHOLD_PACK_DRAWINGS } from './drawings/household-packs';
import { ROUTINE_PACK_DRAWINGS } from './drawings/routine-packs';

const DRAWINGS = { ...HOUSEHOLD_PACK_DRAWINGS, ...ROUTINE_PACK_DRAWINGS };

type PackIllustrationName = keyof typeof DRAWINGS;

interface PackIllustrationProps {
  name: PackIllustrationName;
  size: number;
}

export const PackIllustration = memo(function PackIllustration({
  name,
  size,
}: PackIllustrationProps): ReactElement {
  return (
    <SquareCanvas size={size} viewBoxSize={100}>
      {DRAWINGS[name]}
    </SquareCanvas>
  );
});
