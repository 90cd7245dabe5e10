import { creation, newId } from '@corkloom/core';
import { button, expect, signIn, test } from './fixtures';

test.use({ viewport: { width: 360, height: 640 }, hasTouch: true, timezoneId: 'UTC' });

test('in Arabic the calendar mirrors, though the browser is English', async ({
  page,
  newAccount,
}) => {
  const account = await newAccount();
  const { api } = account;
  const board = await api('POST', '/projects', { name: 'Work', kind: 'board' });
  const [column] = await api('GET', `/columns?projectId=${board.id}`);
  const id = newId();
  await api('POST', `/projects/${board.id}/batch`, {
    operations: [
      creation('work-cards', id, {
        title: 'Tent',
        columnId: column.id,
        order: 1,
        dueAt: '2027-02-14T09:00:00.000Z',
      }),
    ],
  });
  await api('PATCH', '/me', { locale: 'ar' });
  await signIn(page, account, `/projects/${board.id}/cards/${id}`);

  await button(page, /^تاريخ الاستحقاق/).tap();
  const day = number => page.getByRole('radio', { name: `${number} فبراير 2027`, exact: true });
  await expect(day(14)).toBeChecked();
  for (const edge of [13, 19]) await expect(day(edge)).toBeInViewport({ ratio: 1 });
  expect((await day(15).boundingBox()).x).toBeLessThan((await day(14).boundingBox()).x);
  await day(15).tap();
  await expect
    .poll(() => api('GET', `/work-cards/${id}`))
    .toMatchObject({ dueAt: '2027-02-15T09:00:00.000Z' });

  await button(page, /^تاريخ الاستحقاق/).press('Enter');
  await expect(day(15)).toBeFocused();
  for (const key of ['ArrowLeft', 'ArrowDown']) await page.keyboard.press(key);
  await expect(day(23)).toBeFocused();
});
