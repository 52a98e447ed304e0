import 'expo-router/testing-library';

// expo-router's test setup replaces Reanimated with a mock that the bottom sheet cannot run on.
jest.dontMock('react-native-reanimated');

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);
