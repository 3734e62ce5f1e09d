import type {Locator, Page} from '@playwright/test';

type Name = string | RegExp;

/** The app as a user meets it: only what is on the top screen, found by its words. */
export function phoneOn(page: Page) {
  const app = page.locator('body > div');
  const byRole =
    (role, exact = true) =>
    (name: Name) =>
      app.getByRole(role, {name, exact}).last();
  const button = byRole('button');
  const open = (words: Name) => app.getByRole('button', {name: words}).first().click();
  const tab = (name: Name) => byRole('tab')(name).click();
  const panel = page.locator('#bench');

  /** Opens the bench panel, does something in it, and folds it away again. */
  async function bench(act: (panel: Locator) => Promise<unknown>) {
    const toggle = () => panel.locator('.handle').dispatchEvent('click');
    await toggle();
    await act(panel);
    await toggle();
  }

  return {
    page,
    button,
    field: byRole('textbox'),
    /** A row or button by any part of its words. */
    row: byRole('button', false),
    text: (words: Name) =>
      app
        .getByText(words, {exact: true})
        .filter({visible: true})
        .and(page.locator(':not([aria-hidden="true"] *, [inert] *)')),
    tap: (name: Name) => button(name).click(),
    open,
    tab,
    async openClient(name: Name) {
      await tab('Clients');
      await open(name);
    },
    choose: (name: Name) => byRole('radio')(name).click(),
    tick: (name: Name) => byRole('checkbox')(name).or(byRole('switch')(name)).click(),
    fill: (label: Name, text: string) => byRole('textbox')(label).fill(text),
    select: (label: Name, option: string) =>
      byRole('combobox')(label).selectOption({label: option}),
    bench,
    setSwitch: (label: string, on: boolean) =>
      bench(panel => panel.getByLabel(label).setChecked(on)),
  };
}

export type Phone = ReturnType<typeof phoneOn>;
