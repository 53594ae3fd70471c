import { cleanupAsync } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { version } from 'react-native/package.json';
import 'react-native-gesture-handler/jestSetup';

// The automatic cleanup yields before it unmounts, which lets a timer update state outside `act`.
afterEach(cleanupAsync);

// The preset reports version 1000.0, for which the drawer uses a deprecated API.
const [major, minor] = version.split('.').map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor });

// Each of these libraries needs native code, and ships its own mock.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders no row without measurements, and the test renderer has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 72 }),
}));
