import { getVideoPath } from './storage-layout';

test.each([
  ['IMG_0042.MOV', 'video.mov'],
  ['my serve 🎾.mp4', 'video.mp4'],
  ['no-extension', 'video.mp4'],
  ['clip.mov/../../settings', 'video.mp4'],
])('stores the file named %s as %s', (sourceFileName, expectedFileName) => {
  expect(getVideoPath('id', sourceFileName)).toBe(`sessions/id/${expectedFileName}`);
});
