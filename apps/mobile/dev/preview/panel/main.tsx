import { readDeviceOptions } from '../device-options';
import { createPageRoot } from '../page-root';
import { Preview } from './Preview';

createPageRoot().render(<Preview serverUrl={readDeviceOptions().serverUrl} />);
