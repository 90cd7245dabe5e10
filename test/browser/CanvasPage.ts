import { randomUUID } from 'node:crypto';
import { button, expect, signIn } from './fixtures';

const make = (resource, fields) => ({ action: 'create', resource, id: randomUUID(), fields });

export const card = (kind, content, x, y, more = {}) =>
  make('cards', { kind, content, x, y, ...more });
export const note = (text, x, y, more = {}) => card('note', { text }, x, y, more);
export const section = (title, x, y, w, h, more = {}) =>
  make('sections', { title, x, y, w, h, ...more });
export const arrow = (from, to, more = {}) =>
  make('arrows', { fromCardId: from.id, toCardId: to.id, ...more });

export const moved = ({ x, y }, dx, dy) => ({ x: x + dx, y: y + dy });

/** One canvas as a person sees it, and as the server holds it. */
export class CanvasPage {
  /** Makes a project with these records, and signs in to it. */
  static async open(page, account, operations = [], name = 'Plan') {
    const { id } = await account.api('POST', '/projects', { name });
    if (operations.length > 0) await account.api('POST', `/projects/${id}/batch`, { operations });
    return new CanvasPage(page, account, id).openOn(page);
  }

  constructor(
    readonly page,
    readonly account,
    readonly projectId,
  ) {}

  async openOn(page, account = this.account) {
    await signIn(page, account, `/projects/${this.projectId}`);
    await expect(page.getByTestId('canvas')).toBeVisible();
    await expect(page.getByTestId('canvas')).toHaveAttribute('aria-busy', 'false');
    return new CanvasPage(page, account, this.projectId);
  }

  get pending() {
    return this.page.getByTestId('canvas').getByText('Pending', { exact: true });
  }

  get counter() {
    return this.page.getByTestId('counter');
  }

  /** The view of a record, given the operation that made it. */
  view({ resource, id }) {
    return this.page.getByTestId(`${resource.slice(0, -1)}-${id}`);
  }

  cardWith(text) {
    return this.page.locator('[data-testid^="card-"]').filter({ hasText: text });
  }

  /** Where something is once it has stopped moving. */
  async box(target) {
    const locator = target.resource ? this.view(target) : target;
    for (
      let last, box = await locator.boundingBox();
      ;
      [last, box] = [box, await locator.boundingBox()]
    ) {
      if (box && JSON.stringify(box) === JSON.stringify(last)) return box;
      await this.page.evaluate(
        () => new Promise(resolve => setTimeout(() => requestAnimationFrame(resolve), 50)),
      );
    }
  }

  /** A point in something, as shares of its size. The default is clear of a short note's words. */
  async at(target, across = 0.7, down = 0.7) {
    const { x, y, width, height } = await this.box(target);
    return { x: x + width * across, y: y + height * down };
  }

  handle(name) {
    return this.at(this.page.getByTestId(`handle-${name}`), 0.5, 0.5);
  }

  async header(target) {
    const { x, y, width } = await this.box(target);
    return { x: x + width * 0.4, y: y + 14 };
  }

  click({ x, y }, options = {}) {
    return this.page.mouse.click(x, y, options);
  }

  async drag(from, to, { beforeLift = undefined } = {}) {
    const { mouse } = this.page;
    await mouse.move(from.x, from.y);
    await mouse.down();
    await mouse.move(to.x, to.y, { steps: 6 });
    await beforeLift?.();
    await mouse.up();
  }

  async choose(opener, item) {
    await button(this.page, opener).click();
    await this.page.getByRole('menuitem', { name: item, exact: true }).click();
  }

  async importFile(file) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.choose('Canvas menu', 'Import JSON Canvas…');
    await (await chooser).setFiles(file);
  }

  /** The server's records, once the device has sent everything. */
  async saved(resource) {
    await expect(this.page.getByLabel('All changes saved')).toBeAttached();
    return this.account.api('GET', `/${resource}?projectId=${this.projectId}`);
  }

  async savedAs({ resource, id }) {
    return (await this.saved(resource)).find(record => record.id === id);
  }
}
