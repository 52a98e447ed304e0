import { render, screen } from '@testing-library/react-native';
import Svg, { Path } from 'react-native-svg';

import { Landscape } from '../landscape';
import { AVATAR_DRAWINGS } from './avatars';
import { EMPTY_STATE_DRAWINGS } from './empty-states';
import { HOUSEHOLD_PACK_DRAWINGS } from './household-packs';
import { IDLE_STATE_DRAWINGS } from './idle-states';
import { ROUTINE_PACK_DRAWINGS } from './routine-packs';
import { STATUS_STATE_DRAWINGS } from './status-states';
import { SUCCESS_STATE_DRAWINGS } from './success-states';

const DRAWINGS = {
  ...AVATAR_DRAWINGS,
  ...EMPTY_STATE_DRAWINGS,
  ...HOUSEHOLD_PACK_DRAWINGS,
  ...IDLE_STATE_DRAWINGS,
  ...ROUTINE_PACK_DRAWINGS,
  ...STATUS_STATE_DRAWINGS,
  ...SUCCESS_STATE_DRAWINGS,
  landscape: <Landscape />,
};

const ARGUMENT_COUNTS = { m: 2, l: 2, h: 1, v: 1, c: 6, s: 4, q: 4, t: 2, a: 7 };

function findIncompleteCommands(pathData: string) {
  return Object.entries(ARGUMENT_COUNTS).flatMap(([letter, argumentCount]) => {
    const commands = pathData.match(new RegExp(`${letter}[^a-z]*`, 'gi')) ?? [];
    return commands.filter(
      (command) => [...command.matchAll(/\d*\.?\d+/g)].length % argumentCount !== 0,
    );
  });
}

afterEach(() => {
  jest.restoreAllMocks();
});

// On a phone, react-native-svg logs a transform that it cannot parse and then ignores it.
it.each(Object.entries(DRAWINGS))('renders %s without a parse error', (_name, drawing) => {
  const errorSpy = jest.spyOn(console, 'error');

  render(<Svg>{drawing}</Svg>);

  expect(errorSpy).not.toHaveBeenCalled();
});

// A browser draws such a path up to the error, but the Android path parser throws.
it.each(Object.entries(DRAWINGS))('has no incomplete path command in %s', (_name, drawing) => {
  render(<Svg>{drawing}</Svg>);

  const pathData = screen.UNSAFE_getAllByType(Path).map((path) => String(path.props.d));

  expect(pathData.flatMap(findIncompleteCommands)).toEqual([]);
});
