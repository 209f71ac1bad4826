import { screen, within } from '@testing-library/react-native';

/** Queries inside the visible page, which include its art and the drawn layers that screen readers skip. */
export function getVisiblePage() {
  const page = screen
    .getByTestId('planner-pager')
    .children.find((slot) => typeof slot !== 'string' && slot.props['aria-hidden'] === false);
  if (!page || typeof page === 'string') throw new Error('planner-pager has no visible page');
  const queries = within(page);
  const options = { includeHiddenElements: true };
  return {
    /** Such as "April 2027". */
    title: queries.getByTestId('page-title').props.accessibilityLabel as string,
    /** Such as "04-month". */
    refillId: queries.getByTestId(/^refill-/, options).props.testID.replace('refill-', '') as string,
    findDrawnTexts: (text: string | RegExp) => queries.queryAllByText(text, options),
    findDrawnElements: (testId: string | RegExp) => queries.queryAllByTestId(testId, options),
  };
}
