import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import logins from '../../dev/logins.json';

/** A string matches the whole accessible name, and a regular expression any part of it. */
type Name = string | RegExp;

/** One user's phone. Locators see only the topmost screen, sheet or dialog. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly url: string,
  ) {}

  /** Starts the app, or restarts it with its stored state. It works offline too. */
  async launch() {
    await this.page.goto('about:blank');
    await this.page.goto(this.url);
  }

  async submitSignIn(username: string, password = logins.password) {
    await this.fill('Username', username);
    await this.fill('Password', password);
    await this.tap('Sign in');
  }

  async signIn(username: string, password = logins.password) {
    await this.submitSignIn(username, password);
    await expect(this.page.getByRole('tab', { name: 'More' })).toBeVisible();
  }

  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getInput(label: Name) {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  getText(text: Name) {
    const outsideHiddenScreens = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page
      .getByText(text, { exact: true })
      .and(outsideHiddenScreens)
      .filter({ visible: true });
  }

  async tap(name: Name) {
    await this.getButton(name).first().click();
  }

  /** Taps a button of the open dialog or sheet. */
  async confirm(name: Name) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  /** Selects a chip or a segment. */
  async choose(name: Name) {
    await this.page.getByRole('radio', { name, exact: true }).first().click();
  }

  /** Opens the `SelectField` labelled `label`, and taps the row that matches `option`. */
  async select(label: string, option: Name) {
    await this.tap(new RegExp(`^${label}:`));
    await this.page.getByRole('dialog').getByRole('button', { name: option }).first().click();
  }

  async fill(label: Name, text: string) {
    await this.getInput(label).fill(text);
  }

  async search(text: string) {
    await this.page.getByRole('searchbox').fill(text);
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name, exact: true }).click();
  }

  async openFromMore(title: string) {
    await this.openTab('More');
    await this.tap(new RegExp(`^${title}`));
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  async expectText(text: Name) {
    await expect(this.getText(text).first()).toBeVisible();
  }

  async waitUntilLoaded() {
    await expect(this.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  }

  async expectAccessible() {
    await this.waitUntilLoaded();
    const { violations } = await new AxeBuilder({ page: this.page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
      // These concern a browser's keyboard focus, which a phone does not have.
      .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
      .analyze();
    expect(violations.flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html}`))).toEqual(
      [],
    );
  }
}
