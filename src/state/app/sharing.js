import { AppService } from '../../services/device/AppService';
import { ShareService } from '../../services/device/ShareService';
import { showToast } from './toast';

/** The label and icon for sharing text here: a share sheet on phones, the clipboard on web. */
export const { textAction } = ShareService;

export const shareAsText = (text) =>
  ShareService.shareText(text).then(
    () => textAction.confirmation && showToast(textAction.confirmation),
    () => showToast('Couldn’t share'),
  );

async function succeeds(task, whenFailed) {
  try {
    await task();
    return true;
  } catch {
    showToast(whenFailed);
    return false;
  }
}

/** Gives whether the link opened. */
export const openLink = (url) => succeeds(() => AppService.openLink(url), "Couldn't open link");

/** Gives whether the file was handed over. */
export const shareFile = (name, mimeType, content) =>
  succeeds(() => ShareService.shareFile(name, mimeType, content), 'Couldn’t share the file');
