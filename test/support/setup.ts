import { setUpTests } from 'react-native-reanimated';

const FRAME_INTERVAL_MS = 16;

// expo-router/testing-library substitutes react-native-reanimated/mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
setUpTests();

// The default mock has no delay, which gives 1,000 frames per second of fake time instead of a display's 60.
globalThis.requestAnimationFrame = (callback) =>
  setTimeout(() => callback(performance.now()), FRAME_INTERVAL_MS);

// The preset wraps this in `jest.fn`, which records the call that React makes for every rendered component.
performance.now = Date.now;

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./MockModal').MockModal,
}));

// jest-expo has no native VideoPlayer class, so the real module throws on import.
jest.mock('expo-video', () => jest.requireActual('@/test/fakes/native/expo-video'));
