import { Platform } from 'react-native';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { fileSystemMock, imageManipulatorMock, resetMediaMocks } from '../../test/support/expo-media-mocks';
import { createImageRenderer } from './image-renderer';

vi.mock('expo-file-system', () => fileSystemMock);
vi.mock('expo-image-manipulator', () => imageManipulatorMock);
vi.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

const SIZE = { width: 1080, height: 1350 };

beforeEach(resetMediaMocks);
afterEach(() => vi.useRealTimers());
const VIEW_SIZE = { width: 360, height: 450 };

function renderPng(toDataURL) {
  return createImageRenderer().renderPng(
    { current: { toDataURL, props: VIEW_SIZE } },
    { ...SIZE, fonts: {} },
  );
}

test.each([
  ['ios', VIEW_SIZE],
  ['android', SIZE],
])('on %s passes the size %o to toDataURL', async (platform, expectedSize) => {
  Platform.OS = platform;
  const toDataURL = vi.fn((callback) => callback('AAAA'));
  await renderPng(toDataURL);
  expect(toDataURL).toHaveBeenCalledWith(expect.any(Function), expectedSize);
});

test('resizes the capture to the exact size', async () => {
  expect(String(await renderPng((callback) => callback('AAAA')))).toBe('png 1080x1350');
});

test('rejects when toDataURL calls back with nothing', async () => {
  await expect(renderPng((callback) => callback())).rejects.toThrow('no image');
});

test('rejects when toDataURL never calls back', async () => {
  vi.useFakeTimers();
  const rendering = renderPng(vi.fn());
  vi.runAllTimers();
  await expect(rendering).rejects.toThrow('did not call back');
});
