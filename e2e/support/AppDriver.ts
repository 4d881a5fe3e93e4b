import type { TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';
import type { FakeDevice } from '../../dev/device';
import { createI18n } from '../../src/shared/i18n';

type DeviceMethod = Exclude<keyof FakeDevice, 'dependencies'>;
type Role = Parameters<Page['getByRole']>[0];

/** Uses the app as a person does: by the names on its controls, in the app's language. */
export class AppDriver {
  readonly page: Page;
  readonly t: TFunction;

  constructor(page: Page, locale = 'en') {
    this.page = page;
    this.t = createI18n(locale).t;
  }

  findControl(name: string, role: Role = 'button'): Locator {
    // A dialog's control comes after the screen's control of the same name.
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  async tap(name: string, role?: Role): Promise<void> {
    await this.findControl(name, role).click();
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.page.getByLabel(label, { exact: true }).fill(text);
  }

  async waitForText(text: string): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  callDevice<Method extends DeviceMethod>(
    method: Method,
    ...args: Parameters<FakeDevice[Method]>
  ): Promise<ReturnType<FakeDevice[Method]>> {
    return this.page.evaluate(
      call => Reflect.apply(window.fakeDevice[call.method], null, call.args),
      { method, args },
    );
  }

  async submitPin(pin: string): Promise<void> {
    for (const digit of pin) {
      await this.tap(digit);
    }
    await this.tap(this.t('pinPad.confirm'));
  }

  async unlockKiosk(pin: string): Promise<void> {
    await this.tap(this.t('home.unlockKiosk'));
    await this.submitPin(pin);
    await this.findControl(this.t('settings.title'), 'heading').waitFor();
  }

  /** Starts from Home, while UNLOCKED. */
  async openSettingsRow(rowTitle: string): Promise<void> {
    await this.tap(this.t('home.openSettings'));
    await this.tap(rowTitle);
  }

  async submitPinChange(currentPin: string, newPin: string, confirmPin = newPin): Promise<void> {
    await this.fillField(this.t('pin.current'), currentPin);
    await this.fillField(this.t('changePin.new'), newPin);
    await this.fillField(this.t('changePin.confirm'), confirmPin);
    await this.tap(this.t('common.save'));
  }

  /** Returns the names of Home's tiles, in order. */
  async getTileLabels(): Promise<string[]> {
    const tiles = this.page.getByRole('button').filter({ has: this.page.locator('img') });
    await tiles.first().waitFor();
    return tiles.evaluateAll(elements => elements.map(element => element.ariaLabel ?? ''));
  }

  /** Holds the row of `label` until it lifts, and leaves the mouse button down. */
  async liftRow(label: string): Promise<void> {
    await this.page.getByRole('listitem').filter({ hasText: label }).hover();
    await this.page.mouse.down();
    await this.page.waitForTimeout(700);
  }
}
