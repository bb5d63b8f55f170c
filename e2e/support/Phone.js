import {expect} from '@playwright/test';
import {TEST_NOW} from '~test/clock';

/** One preview page, driven as a user would drive a phone. It collects console errors and warnings. */
export class Phone {
  constructor(page, {language = 'en', theme = 'light'} = {}) {
    this.page = page;
    this.language = language;
    this.theme = theme;
    this.screen = page.locator('#phone');
    this.consoleProblems = [];
    page.on('pageerror', error => this.consoleProblems.push(error.stack));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        this.consoleProblems.push(message.text());
      }
    });
  }

  /** Installs and opens the app at TEST_NOW. `parameters` are the preview's query parameters. */
  async launchApp(parameters = {}) {
    const query = new URLSearchParams({
      dataset: 'empty',
      language: this.language,
      theme: this.theme,
      ...parameters,
    });
    await this.page.clock.install({time: TEST_NOW});
    await this.page.goto(`/dev/preview.html?${query}`);
    await this.screen.getByRole('heading').first().waitFor();
  }

  /** Sends the app to the background, as leaving it does, and starts it again. */
  async relaunchApp() {
    await this.updateFake('device', {isForeground: false});
    // IndexedDB runs transactions in order, so this read resolves after the app's last write.
    await this.page.evaluate(() => window.services.fileSystem.hasFile('/'));
    await this.page.reload();
    await this.screen.getByRole('heading').first().waitFor();
  }

  updateFake(serviceName, patch) {
    return this.page.evaluate(
      ([name, statePatch]) => window.services[name].state.update(statePatch),
      [serviceName, patch],
    );
  }

  readFake(serviceName) {
    return this.page.evaluate(
      name => window.services[name].state.getValue(),
      serviceName,
    );
  }

  /** A string `name` must equal the accessible name; use a RegExp to match a part. */
  getControl(role, name) {
    return this.screen.getByRole(role, {name, exact: true});
  }

  /** Locates the visible elements whose whole text is `text`, or matches it if it is a RegExp. */
  getText(text) {
    return this.screen
      .getByText(text, {exact: true})
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({visible: true});
  }

  /** Presses the topmost match: an open sheet or dialog comes after the screen beneath it. */
  pressControl(role, name) {
    return this.getControl(role, name).last().click();
  }

  pressButton(name) {
    return this.pressControl('button', name);
  }

  openTab(name) {
    return this.pressControl('tab', name);
  }

  fillField(label, text) {
    return this.screen.getByLabel(label, {exact: true}).last().fill(text);
  }

  /** Enters `value`, 'YYYY-MM-DD' or 'HH:mm', in the open picker and confirms it. */
  async confirmPicker(value) {
    await this.fillField('Picker value', value);
    await this.screen
      .getByRole('dialog')
      .last()
      .getByRole('button')
      .last()
      .click();
    await expect(this.screen.getByLabel('Picker value')).toHaveCount(0);
  }
}
