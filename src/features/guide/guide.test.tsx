import { fireEvent, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp, type AppOptions } from '@dev/testing/renderApp';
import { openSettings } from '@dev/testing/settingsActions';
import { pressButton, pressTestId } from '@dev/testing/userActions';

const PAGE_WIDTH = 390;
const PAGE_TITLES = [
  'Swipe to turn the page',
  'Four views, one tap each',
  'Come back to today',
  'Choose your calendars',
  'Seeing a holiday twice?',
  'Missing older events?',
  'A few more tips',
];

async function openGuide(options?: AppOptions) {
  const device = await renderApp({ window: { width: PAGE_WIDTH }, ...options });
  await openSettings();
  await pressTestId('guide-button');
  return device;
}

/** Throws unless exactly one page is exposed to screen readers. */
const getPageTitle = (): string => within(screen.getByTestId('guide-pager')).getByRole('heading').props.children;

const scrollToPosition = (pagePosition: number) =>
  fireEvent.scroll(screen.getByTestId('guide-pager'), {
    nativeEvent: { contentOffset: { x: pagePosition * PAGE_WIDTH, y: 0 } },
  });

test('Next leads through the six topics to the tips', async () => {
  await openGuide();
  const titles = [getPageTitle()];
  while (titles.length < PAGE_TITLES.length) {
    await pressButton('Next page');
    titles.push(getPageTitle());
  }
  expect(titles).toEqual(PAGE_TITLES);
});

test('Previous returns one page', async () => {
  await openGuide();
  await scrollToPosition(3);
  await pressButton('Previous page');
  expect(getPageTitle()).toBe(PAGE_TITLES[2]);
});

test('a swipe moves the dots', async () => {
  await openGuide();
  await scrollToPosition(1);
  expect(screen.getByLabelText('Page 2 of 7')).toBeOnTheScreen();
});

test('a second tap on Next counts while the first is still scrolling', async () => {
  await openGuide();
  await pressButton('Next page');
  await scrollToPosition(0.2);
  await pressButton('Next page');
  expect(getPageTitle()).toBe(PAGE_TITLES[2]);
});

test.each([
  ['Previous page', 0],
  ['Next page', 6],
])('%s is disabled at page index %i', async (name, pageIndex) => {
  await openGuide();
  await scrollToPosition(pageIndex);
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('the tips say that stamps stay on this phone', async () => {
  await openGuide();
  await scrollToPosition(6);
  expect(screen.getByText(/Stamps stay on this phone and are not synced/)).toBeOnTheScreen();
});

test('the mail draft holds the app version and device OS and nothing else', async () => {
  const { services } = await openGuide();
  await pressButton('Contact us (mail)');
  const osName = Platform.OS === 'ios' ? 'iOS' : 'Android';
  expect(services.mail.openDraft).toHaveBeenCalledWith({
    subject: 'Question about Meguri',
    body: `(Please write your message here.)\n\n\nApp version: 1.0.0\nDevice OS: ${osName} 19.2`,
  });
});

test('a draft that opens shows no toast', async () => {
  await openGuide();
  await pressButton('Contact us (mail)');
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('acceptance 12: Contact us on a device with no mail says that mail is not set up', async () => {
  await openGuide({ isMailAvailable: false });
  await pressButton('Contact us (mail)');
  expect(screen.getByTestId('toast')).toHaveTextContent('Mail is not set up on this device.');
});
