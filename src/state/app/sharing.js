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

/** Gives whether the link opened. */
export async function openLink(url) {
  try {
    await AppService.openLink(url);
    return true;
  } catch {
    showToast("Couldn't open link");
    return false;
  }
}

export const shareFile = (name, mimeType, content) =>
  ShareService.shareFile(name, mimeType, content).catch(() => showToast('Couldn’t share the file'));
