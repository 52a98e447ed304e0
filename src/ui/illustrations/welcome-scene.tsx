import { memo, type ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';

import { useTheme } from '@/ui/theme/theme';

import { SCENE_HALF_WIDTH, SceneCanvas } from './art-canvas';
import { Landscape } from './landscape';
import { MascotFigure } from './mascot-figure';
import { artColors, sceneColors } from './palette';
import { Cloud, Moon, Sparkle } from './shapes';
import { StarField } from './star-field';

const VIEW_BOX_HEIGHT = 404;

const NIGHT_SKY = (
  <>
    <StarField top={-345} height={190} starCount={80} />
    <Moon transform="translate(122 -280) scale(1.3)" />
    <Sparkle cx={-62} cy={-318} r={5} fill={artColors.yellowLight} />
    <Sparkle cx={-142} cy={-222} r={4} fill={artColors.yellowLight} />
    <Sparkle cx={148} cy={-184} r={4} fill={artColors.yellowLight} />
  </>
);

interface WelcomeSceneProps {
  height: number;
}

export const WelcomeScene = memo(function WelcomeScene({
  height,
}: WelcomeSceneProps): ReactElement {
  const { scheme } = useTheme();
  const colors = sceneColors[scheme];

  return (
    <SceneCanvas height={height} viewBoxHeight={VIEW_BOX_HEIGHT}>
      <Rect
        x={-SCENE_HALF_WIDTH}
        y={-VIEW_BOX_HEIGHT}
        width={SCENE_HALF_WIDTH * 2}
        height={VIEW_BOX_HEIGHT}
        fill={colors.sky}
      />
      <Circle cy={-202} r={128} fill={colors.outerHalo} />
      <Circle cy={-202} r={92} fill={colors.innerHalo} />
      {scheme === 'dark' && NIGHT_SKY}
      <Cloud transform="translate(-380 -250) scale(1.3)" fill={colors.cloud} />
      <Cloud transform="translate(-122 -296)" fill={colors.cloud} />
      <Cloud transform="translate(126 -253) scale(0.9)" fill={colors.cloud} />
      <Cloud transform="translate(350 -296) scale(1.2)" fill={colors.cloud} />
      <Landscape />
      <MascotFigure stage={4} mood="happy" transform="translate(0 -37) scale(1.25)" />
    </SceneCanvas>
  );
});
