import type { DeviceControls } from '../device-controls';

/** The controls of every device on the page, for an action that involves them all. */
export function listDeviceControls(): DeviceControls[] {
  return [...document.querySelectorAll('iframe')].flatMap(
    (frame) => frame.contentWindow?.deviceControls ?? [],
  );
}
