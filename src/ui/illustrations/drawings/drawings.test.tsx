import { render } from '@testing-library/react-native';
import Svg from 'react-native-svg';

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
};

afterEach(() => {
  jest.restoreAllMocks();
});

// On a phone, react-native-svg logs a transform that it cannot parse and then ignores it.
it.each(Object.entries(DRAWINGS))('renders %s without a parse error', (_name, drawing) => {
  const errorSpy = jest.spyOn(console, 'error');

  render(<Svg>{drawing}</Svg>);

  expect(errorSpy).not.toHaveBeenCalled();
});
