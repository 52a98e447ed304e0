import 'expo-router/testing-library';

// expo-router's test setup replaces Reanimated with a mock that the bottom sheet cannot run on.
jest.dontMock('react-native-reanimated');

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

// The test renderer has no native views, and the bottom sheet warns about a missing view tag.
Object.defineProperty(jest.requireActual('react-native'), 'findNodeHandle', { value: () => 1 });
