import { randomUUID } from 'node:crypto';
import { CanvasPage, moved, note } from './CanvasPage';
import { Fingers } from './Fingers';
import { button, expect, PHONE, signIn, test } from './fixtures';

const MAYA = { plan: 'pro', displayName: 'Maya' };
const INES = { displayName: 'Ines' };

const share = ({ account, projectId }, { email }) =>
  account.api('POST', `/projects/${projectId}/members`, { email });

async function invite(page, email) {
  await page.getByLabel('Email').fill(email);
  await button(page, 'Invite').click();
}

test('acceptance 10: the owner sees an invited collaborator’s edit without reloading', async ({
  page,
  newDevice,
  newAccount,
}) => {
  const maya = await newAccount(MAYA);
  const { id: projectId } = await maya.api('POST', '/projects', { name: 'Studio', kind: 'board' });
  const { id: columnId } = await maya.api('POST', '/columns', { projectId, title: 'Next' });
  const card = await maya.api('POST', '/work-cards', { projectId, columnId, title: 'Draft' });
  await signIn(page, maya, `/projects/${projectId}`);

  const email = `${randomUUID()}@example.test`;
  await button(page, 'Share').click();
  await invite(page, email.toUpperCase());
  await expect(page.getByText('Invited, and joins after signing up')).toBeVisible();
  const ines = await newAccount({ ...INES, email });
  await expect(button(page, 'Remove Ines')).toBeVisible();
  await button(page, 'Close').click();

  const hers = await newDevice();
  await signIn(hers, ines, `/projects/${projectId}`);
  await hers.getByTestId(`work-card-${card.id}`).click();
  await hers.getByLabel('Title', { exact: true }).fill('Send the proof');
  await expect(page.getByTestId(`work-card-${card.id}`)).toContainText('Send the proof');
  await expect(page.getByLabel('Ines is here')).toBeVisible();
  await page.setViewportSize(PHONE.viewport);
  await expect(button(page, 'Share')).toBeHidden();
  await expect(page.getByLabel('Ines is here')).toBeVisible();
});

test('at the owner’s limit a collaborator is told so and sold nothing, and can leave', async ({
  page,
  newAccount,
}) => {
  const [maya, ines] = [await newAccount(MAYA), await newAccount(INES)];
  const { id } = await maya.api('POST', '/projects', { name: 'Full' });
  const operations = Array.from({ length: 50 }, () => note('Taken', 0, 0));
  await maya.api('POST', `/projects/${id}/batch`, { operations });
  const owned = new CanvasPage(page, maya, id);
  await share(owned, ines);
  await maya.setPlan('free');

  const canvas = await owned.openOn(page, ines);
  await page.mouse.dblclick(480, 220);
  await expect(page.getByRole('dialog')).toContainText('owner’s plan');
  await expect(page.getByRole('dialog').getByRole('button', { name: /Upgrade/ })).toBeHidden();
  await button(page, 'OK').click();
  await expect(canvas.counter).toContainText('50/50');

  await canvas.choose('Canvas menu', 'Leave project');
  await button(page, 'Leave').click();
  await expect(page.getByText('Create your first project')).toBeVisible();
  expect(await maya.api('GET', `/projects/${id}`)).toMatchObject({ memberIds: [] });
});

test('removal takes the project off a device, and its unsent edits go to Not saved', async ({
  page,
  newDevice,
  newAccount,
}) => {
  const card = note('Before', 0, 0);
  const canvas = await CanvasPage.open(page, await newAccount(MAYA), [card]);
  const ines = await newAccount(INES);
  await share(canvas, ines);
  const { page: online } = await canvas.openOn(await newDevice(), ines);
  const { page: offline } = await canvas.openOn(await newDevice(), ines);
  await offline.context().setOffline(true);
  await offline.getByText('Before', { exact: true }).click();
  await offline.getByRole('textbox').fill('Written on the train');

  await button(page, 'Share').click();
  await invite(page, ines.email);
  await expect(page.getByText(/already in the project/)).toBeVisible();
  await button(page, 'Remove Ines').click();
  await button(page, 'Remove').click();
  await expect(page.getByText('Collaborators: 0 of 3')).toBeVisible();
  await expect(online.getByTestId('canvas')).toBeHidden();
  await expect(online.getByText('Plan', { exact: true })).toHaveCount(0);

  await offline.context().setOffline(false);
  await offline.getByText('1 change not saved').click();
  await expect(offline.getByRole('group', { name: 'Plan' })).toContainText(
    /no longer have access.*Written on the train/,
  );
  expect((await canvas.savedAs(card)).content).toEqual({ text: 'Before' });
});

test('people see who is here, where they point and what they edit', async ({
  page,
  newDevice,
  newAccount,
}) => {
  const [maya, ines] = [await newAccount(MAYA), await newAccount(INES)];
  const [flowers, band] = [note('Flowers', 0, 0), note('Band', 0, 200)];
  const desk = await CanvasPage.open(page, maya, [flowers, band]);
  await share(desk, ines);
  const phone = await desk.openOn(await newDevice(PHONE), ines);
  await expect(page.getByLabel('Ines is here')).toBeVisible();
  await expect(phone.page.getByLabel('Maya is here')).toBeVisible();

  const expectCursor = (canvas, { user }, across, down) =>
    expect(async () => {
      const tip = await canvas.box(canvas.page.getByTestId(`cursor-${user.id}`));
      const { x, y } = await canvas.at(flowers, across, down);
      expect(Math.hypot(tip.x - x, tip.y - y)).toBeLessThan(3);
    }).toPass();
  const middle = await desk.at(flowers, 0.5, 0.5);
  await page.mouse.move(middle.x, middle.y, { steps: 4 });
  await expectCursor(phone, maya, 0.5, 0.5);

  // A pan keeps the finger on one spot of the canvas, and takes the other's cursor along.
  const fingers = await Fingers.on(phone.page);
  const above = await phone.at(flowers, 0.5, -0.8);
  await fingers.drag(above, moved(above, 30, 60), {
    beforeLift: () => expect(page.getByTestId(`cursor-${ines.user.id}`)).toBeVisible(),
  });
  await expectCursor(phone, maya, 0.5, 0.5);
  await expect(page.getByTestId(`cursor-${ines.user.id}`)).toBeHidden();

  await page.getByText('Flowers', { exact: true }).click();
  await page.keyboard.type(' in');
  const mark = phone.page.getByTestId(`editing-${maya.user.id}`);
  await expect(mark).toHaveText('Maya');
  expect((await phone.at(mark, 0.5, 0.5)).y).toBeCloseTo((await phone.at(flowers, 0.5, 0.5)).y, 0);
  await ines.api('PATCH', `/cards/${band.id}`, { content: { text: 'Quartet' } });
  await expect(desk.view(band)).toContainText('Quartet');
  await page.keyboard.type(' jars');
  await page.keyboard.press('Escape');
  await expect(phone.view(flowers)).toContainText('Flowers in jars');
  await expect(mark).toBeHidden();

  const grip = await desk.at(band);
  await desk.drag(grip, moved(grip, 0, 100), {
    beforeLift: async () => {
      await ines.api('PATCH', `/cards/${band.id}`, { content: { text: 'Trio' } });
      await expect(desk.view(band)).toContainText('Trio');
    },
  });
  await expect.poll(async () => (await desk.savedAs(band)).y).toBeGreaterThan(280);
  expect((await desk.savedAs(band)).content).toEqual({ text: 'Trio' });

  await page.getByText('Projects', { exact: true }).first().click();
  await expect(phone.page.getByLabel('Maya is here')).toBeHidden();
});
