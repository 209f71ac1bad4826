import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

import { testInBrowser } from './support/browserTest';
import { findByTestId } from './support/preview';

async function typeQuery(page: Page, query: string) {
  await findByTestId(page, 'search-button').click();
  await findByTestId(page, 'search-input').pressSequentially(query);
}

testInBrowser('a result opens its detail, and Back returns to the same search', {}, async (page) => {
  await typeQuery(page, 'slides planning');
  await findByTestId(page, 'event-today-1').click();
  await findByTestId(page, 'edit-button').waitFor();
  await findByTestId(page, 'back-button').click();
  assert.equal(await findByTestId(page, 'search-input').inputValue(), 'slides planning');
});

testInBrowser('a deleted event leaves the results', {}, async (page) => {
  await typeQuery(page, 'slides');
  await findByTestId(page, 'event-today-1').click();
  await findByTestId(page, 'delete-button').click();
  await findByTestId(page, 'confirm-button').click();
  await page.getByText('No events match in this period.').waitFor();
});

testInBrowser('hiragana that is still being composed finds katakana', { language: 'ja' }, async (page) => {
  await findByTestId(page, 'search-button').click();
  await findByTestId(page, 'search-input').click();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Input.imeSetComposition', { text: 'らんち', selectionStart: 3, selectionEnd: 3 });
  await findByTestId(page, 'event-today-2').waitFor();
  await devTools.send('Input.insertText', { text: 'ランチ' });
  assert.equal(await findByTestId(page, 'search-input').inputValue(), 'ランチ');
});

testInBrowser('the clear button empties the input', {}, async (page) => {
  await typeQuery(page, 'yoga');
  await findByTestId(page, 'clear-search-button').click();
  assert.equal(await findByTestId(page, 'search-input').inputValue(), '');
});

testInBrowser('a tap extends the period', {}, async (page) => {
  await typeQuery(page, 'lunch');
  await findByTestId(page, 'event-today-2').waitFor();
  await page.getByRole('button', { name: 'Search more years' }).click();
  await page.getByText('April 2024 – April 2030').waitFor();
});
