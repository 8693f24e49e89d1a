import { setUpTests } from 'react-native-reanimated';

// expo-router/testing-library substitutes react-native-reanimated/mock, which lacks useReducedMotion.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
setUpTests();

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: jest.requireActual('./MockModal').MockModal,
}));

// jest-expo has no native VideoPlayer class, so the real module throws on import.
jest.mock('expo-video', () => jest.requireActual('@/test/fakes/native/expo-video'));
