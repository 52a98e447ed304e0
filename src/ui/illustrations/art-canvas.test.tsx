import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { SceneCanvas, SquareCanvas } from './art-canvas';

function getDrawing() {
  return screen.getByLabelText('Drawing', { includeHiddenElements: true });
}

it('hides the content of a square canvas from screen readers', () => {
  render(
    <SquareCanvas size={48} viewBoxSize={100}>
      <Circle r={10} accessibilityLabel="Drawing" />
    </SquareCanvas>,
  );

  expect(isHiddenFromAccessibility(getDrawing())).toBe(true);
});

it('hides the content of a scene canvas from screen readers', () => {
  render(
    <SceneCanvas height={48} viewBoxHeight={100}>
      <Circle r={10} accessibilityLabel="Drawing" />
    </SceneCanvas>,
  );

  expect(isHiddenFromAccessibility(getDrawing())).toBe(true);
});
