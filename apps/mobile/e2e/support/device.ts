import type { Page } from '@playwright/test';
import type { DeviceControls } from '../../dev/preview/device-controls';
import type { DeviceOptions } from '../../dev/preview/device-options';

/** One phone: a page with its own storage, running the app. */
export interface Device {
  page: Page;
  /** Calls a control of the preview panel, such as `runControl('setOnline', false)`. */
  runControl: <Name extends keyof DeviceControls>(
    name: Name,
    ...parameters: Parameters<DeviceControls[Name]>
  ) => Promise<Awaited<ReturnType<DeviceControls[Name]>>>;
  /** Starts the app, and kills it first if it is running. */
  launchApp: () => Promise<void>;
  killApp: () => Promise<void>;
  reinstallApp: () => Promise<void>;
}

export async function openDevice(page: Page, options: DeviceOptions): Promise<Device> {
  const device: Device = {
    page,
    runControl: (name, ...parameters) =>
      page.evaluate(
        (call) => {
          if (!window.deviceControls) throw new Error('the app is not running');
          return Reflect.apply(window.deviceControls[call.name], null, call.parameters) as never;
        },
        { name, parameters } as { name: keyof DeviceControls; parameters: unknown[] },
      ),
    async launchApp() {
      await page.goto(`device.html?${new URLSearchParams(options).toString()}`);
    },
    async killApp() {
      await page.goto('about:blank');
    },
    async reinstallApp() {
      await device.runControl('uninstallApp');
      await device.launchApp();
    },
  };
  await device.launchApp();
  return device;
}
