import { randomUUID } from 'node:crypto';
import { button, expect, signIn } from './fixtures';

/** A board that was made through the API, open in a page. */
export class BoardPage {
  /** `cardsByColumn` holds titles or fields, for To do, Doing and Done. */
  static async open(page, account, cardsByColumn) {
    const { id } = await account.api('POST', '/projects', { name: 'Studio', kind: 'board' });
    const board = new BoardPage(page, account, id);
    const columns = await board.saved('columns');
    const operations = cardsByColumn.flatMap((cards, at) =>
      cards.map(card => ({
        action: 'create',
        resource: 'work-cards',
        id: randomUUID(),
        fields: { columnId: columns[at].id, ...(card.title ? card : { title: card }) },
      })),
    );
    await account.api('POST', `/projects/${id}/batch`, { operations });
    await signIn(page, account, `/projects/${id}`);
    await expect(page.getByTestId('board')).toBeVisible();
    return board;
  }

  constructor(
    readonly page,
    readonly account,
    readonly id,
  ) {}

  column(name) {
    return this.page.getByRole('group', { name, exact: true });
  }

  cards(scope = this.page) {
    return scope.getByTestId(/^work-card-/);
  }

  card(title) {
    return this.cards().filter({ has: this.page.getByText(title, { exact: true }) });
  }

  get lifted() {
    return this.page.getByTestId('lifted-card');
  }

  async saved(resource) {
    const records = await this.account.api('GET', `/${resource}?projectId=${this.id}`);
    return records.sort((a, b) => a.order - b.order);
  }

  async savedCard(title) {
    return (await this.saved('work-cards')).find(card => card.title === title);
  }

  async savedTitles() {
    const [columns, cards] = [await this.saved('columns'), await this.saved('work-cards')];
    return columns.map(({ id }) =>
      cards.filter(card => card.columnId === id).map(({ title }) => title),
    );
  }

  expectSaved(titlesByColumn) {
    return expect.poll(() => this.savedTitles()).toEqual(titlesByColumn);
  }

  async choose(menu, item) {
    await button(this.page, menu).click();
    await this.page.getByRole('menuitem', { name: item }).click();
  }

  /** Carries a card by mouse, and keeps hold of it. */
  async carry(title, to) {
    const from = await centreOf(this.card(title));
    await this.page.mouse.move(from.x, from.y);
    await this.page.mouse.down();
    await this.page.mouse.move(to.x, to.y, { steps: 6 });
    await expect(this.lifted).toContainText(title);
  }
}

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
