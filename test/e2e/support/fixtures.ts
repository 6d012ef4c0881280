import { test as baseTest, expect } from '@playwright/test';
import { Driver } from '../../../dev/driver/driver';
import { createDevice, type Device, type DeviceOptions } from './device';
import { createSchool, type School } from './school';

interface Fixtures {
  /** The options of the `device` fixture. Set them with `test.use({ deviceOptions })`. */
  deviceOptions: DeviceOptions;
  /** The test's first device. The `page` and `context` fixtures belong to it. */
  device: Device;
  /** Opens another device, with empty storage, on a blank page. */
  openDevice: (options?: DeviceOptions) => Promise<Device>;
  /** A class with a teacher and a student: new accounts in the language of `deviceOptions`. */
  school: School;
  /** Arranges data through the real handlers. */
  driver: Driver;
}

export const test = baseTest.extend<Fixtures>({
  deviceOptions: [{}, { option: true }],

  openDevice: async ({ browser }, provide) => {
    const devices: Device[] = [];
    await provide(async (options) => {
      const device = await createDevice(browser, options);
      devices.push(device);
      return device;
    });
    await Promise.all(devices.map((device) => device.close()));

    const pageErrors = devices.flatMap((device) => device.pageErrors);
    expect(
      pageErrors.map((error) => error.stack || error.message),
      'uncaught page errors',
    ).toEqual([]);
  },

  device: async ({ openDevice, deviceOptions }, provide) =>
    provide(await openDevice(deviceOptions)),
  context: ({ device }, provide) => provide(device.page.context()),
  page: ({ device }, provide) => provide(device.page),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  driver: async ({}, provide) => {
    const driver = new Driver();
    await provide(driver);
    await driver.close();
  },

  school: async ({ driver, deviceOptions }, provide) =>
    provide(await createSchool(driver, deviceOptions.language)),
});

export { expect };
