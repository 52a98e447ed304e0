import { memo, type ReactElement } from 'react';

import { SquareCanvas } from './art-canvas';
import { MascotFigure, type MascotMood, type MascotStage } from './mascot-figure';

export type { MascotStage };

interface MascotProps {
  stage: MascotStage;
  mood?: MascotMood;
  size: number;
}

/** Uses the bright foliage in both schemes, because the summary card is dark in both. */
export const Mascot = memo(function Mascot({
  stage,
  mood = 'happy',
  size,
}: MascotProps): ReactElement {
  return (
    <SquareCanvas size={size} viewBoxSize={200}>
      <MascotFigure stage={stage} mood={mood} tone="bright" transform="translate(100 194)" />
    </SquareCanvas>
  );
});
