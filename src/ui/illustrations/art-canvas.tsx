import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface SquareCanvasProps {
  size: number;
  viewBoxSize: number;
  children: ReactNode;
}

export function SquareCanvas({ size, viewBoxSize, children }: SquareCanvasProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size, pointerEvents: 'none' }}>
      <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
        {children}
      </Svg>
    </View>
  );
}

export const SCENE_HALF_WIDTH = 1595;

interface SceneCanvasProps {
  height: number;
  viewBoxHeight: number;
  children: ReactNode;
}

/**
 * A full-width canvas with its origin at the bottom centre. The view box is wider than any screen,
 * so `height` alone sets the scale and a wider screen shows more of the scene.
 */
export function SceneCanvas({ height, viewBoxHeight, children }: SceneCanvasProps): ReactElement {
  const viewBox = [-SCENE_HALF_WIDTH, -viewBoxHeight, SCENE_HALF_WIDTH * 2, viewBoxHeight].join(
    ' ',
  );

  return (
    <View aria-hidden style={{ width: '100%', height, pointerEvents: 'none' }}>
      <Svg width="100%" height={height} viewBox={viewBox} preserveAspectRatio="xMidYMax slice">
        {children}
      </Svg>
    </View>
  );
}
