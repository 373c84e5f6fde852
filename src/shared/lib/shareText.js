import * as Clipboard from 'expo-clipboard';
import { t } from 'i18next';
import { Share } from 'react-native';
import { showToast } from './toast';

export async function copyText(text) {
  const copied = await Clipboard.setStringAsync(text).catch(() => false);
  showToast(t(copied ? 'common.copied' : 'common.notCopied'));
}

/** Opens the system's share sheet. A browser that has none copies the text instead. */
export const shareText = (message) =>
  Share.share({ message }).catch((error) => error.name === 'AbortError' || copyText(message));
