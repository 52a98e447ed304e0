import { memo, type ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import type { ColorScheme } from '@/ui/theme/palettes';
import { useTheme } from '@/ui/theme/theme';

import { SceneCanvas } from './art-canvas';
import { Landscape } from './landscape';
import { MascotFigure, type MascotStage } from './mascot-figure';
import { artColors, sceneColors } from './palette';
import { Moon, Sparkle } from './shapes';
import { StarField } from './star-field';

const SKIES: Record<ColorScheme, ReactElement> = {
  light: <Circle cx={105} cy={-138} r={44} fill={sceneColors.light.innerHalo} />,
  dark: (
    <>
      <StarField top={-186} height={56} starCount={48} />
      <Moon transform="translate(108 -156)" />
      <Sparkle cx={-66} cy={-168} r={4} fill={artColors.yellowLight} />
      <Sparkle cx={60} cy={-174} r={3} fill={artColors.yellowLight} />
    </>
  ),
};

interface GardenSceneProps {
  height: number;
  stage: MascotStage;
}

export const GardenScene = memo(function GardenScene({
  height,
  stage,
}: GardenSceneProps): ReactElement {
  const { scheme } = useTheme();

  return (
    <SceneCanvas height={height} viewBoxHeight={190}>
      {SKIES[scheme]}
      <Landscape />
      <MascotFigure stage={stage} mood="happy" transform="translate(0 -42) scale(0.7)" />
    </SceneCanvas>
  );
});
