import { BackgroundService } from '../../../services/device/alerts/BackgroundService';
import { catchUpWhileClosed } from './whileClosed';

// With inline requires, the work's modules load only when the task runs.
export const defineBackgroundTask = () => BackgroundService.define(() => catchUpWhileClosed());
