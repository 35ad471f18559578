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

export const openLink = (url) =>
  AppService.openLink(url).catch(() => showToast("Couldn't open link"));
