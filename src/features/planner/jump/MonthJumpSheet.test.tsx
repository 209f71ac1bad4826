import { screen } from '@testing-library/react-native';

import { renderApp } from '@dev/testing/renderApp';
import { jumpToMonth, pressButton, pressTestId } from '@dev/testing/userActions';
import { getVisiblePage } from '@dev/testing/visiblePage';

test('the year stepper and a month tile go to that month', async () => {
  await renderApp();
  await pressTestId('page-title');
  await pressButton('Next year');
  await pressButton('October 2028');
  expect(getVisiblePage()).toMatchObject({ title: 'October 2028', refillId: '10-month' });
});

test.each([
  ['1900-01', 'January 1900'],
  ['2100-12', 'December 2100'],
])('%s is five taps away', async (month, expectedTitle) => {
  await renderApp();
  await jumpToMonth(month);
  expect(getVisiblePage().title).toBe(expectedTitle);
});

test('the stepper stops at 2100', async () => {
  await renderApp({ now: '2100-04-14T09:00' });
  await pressTestId('page-title');
  expect(screen.getByRole('button', { name: 'Next year' })).toBeDisabled();
});

test("in the week view, a month that starts on a Saturday opens on a week with that month's art", async () => {
  await renderApp();
  await pressTestId('view-week');
  await jumpToMonth('2027-05');
  expect(getVisiblePage().refillId).toBe('05-week');
});
