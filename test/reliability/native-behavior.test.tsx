import { Image } from 'expo-image';
import { screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import appConfig from '@/app.json';
import { createFakeServices, type FakeServices } from '@/test/fakes/fake-services';
import { runExport } from '@/test/support/export-actions';
import { pressButton, renderApp, startImport } from '@/test/support/render-app';
import { renderAnalyzedClip } from '@/test/support/render-session';
import { storeDailySessions } from '@/test/support/store-daily-sessions';

import { blockEstimate, TRACK } from './analysis-actions';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

describe('thumbnails bypass the image cache', () => {
  function getThumbnailCachePolicies() {
    return screen
      .UNSAFE_getAllByType(Image)
      .filter(({ props }) => String(props.source).endsWith('thumbnail.jpg'))
      .map(({ props }) => props.cachePolicy);
  }

  test('in the Library', async () => {
    await storeDailySessions(services, [60]);

    await renderApp(services, '/library');

    expect(getThumbnailCachePolicies()).toEqual(['none']);
  });

  test('during analysis', async () => {
    await renderApp(services);
    blockEstimate(services, 90);

    await startImport(services, TRACK);

    expect(getThumbnailCachePolicies()).toEqual(['none', 'none']);
  });
});

test('only an edge swipe navigates back from a session', async () => {
  const [session] = await storeDailySessions(services, [60]);

  await renderApp(services, `/session/${session.id}`);

  expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1)?.props.fullScreenSwipeEnabled).toBe(false);
});

test.each(['Before', 'After', 'Change'])(
  'the %s column has a flexBasis that Yoga can wrap',
  async (heading) => {
    await storeDailySessions(services, [60, 70]);

    await renderApp(services, '/compare');

    const cell = within(screen.getByTestId('component-table')).getByText(heading, {
      includeHiddenElements: true,
    });
    expect(parseFloat(StyleSheet.flatten(cell.props.style).flexBasis)).toBeGreaterThan(0);
  },
);

test('the picker overlay is modal for VoiceOver', async () => {
  jest.spyOn(services.videoPicker, 'pickVideo').mockReturnValue(new Promise(() => {}));
  await renderApp(services);

  await pressButton('Import');

  const overlay = screen.UNSAFE_getByProps({ accessibilityViewIsModal: true });
  expect(within(overlay).getByText('Getting your video…')).toBeOnTheScreen();
});

test("the tab bar has the platform's role", async () => {
  await renderApp(services);

  const tabBar = screen.UNSAFE_getByProps({
    accessibilityRole: Platform.OS === 'ios' ? 'tabbar' : 'tablist',
  });

  expect(within(tabBar).getAllByRole('tab')).toHaveLength(3);
});

test('screen readers announce a saved export', async () => {
  const announceForAccessibility = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderAnalyzedClip(TRACK);

  await runExport();

  expect(announceForAccessibility).toHaveBeenLastCalledWith('Saved to Photos');
});

test("the router's sitemap route is disabled", () => {
  expect(appConfig.expo.plugins).toContainEqual(['expo-router', { sitemap: false }]);
});
