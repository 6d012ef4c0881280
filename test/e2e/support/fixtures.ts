import { test as baseTest, expect } from '@playwright/test';
import { createDevice, type Device, type DeviceOptions } from './device';

interface Fixtures {
  /** The options of the `device` fixture. Set them with `test.use({ deviceOptions })`. */
  deviceOptions: DeviceOptions;
  /** The test's first device. The `page` and `context` fixtures belong to it. */
  device: Device;
  /** Opens another device, with empty storage, on a blank page. */
  openDevice: (options?: DeviceOptions) => Promise<Device>;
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
});

export { expect };
