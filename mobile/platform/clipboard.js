import { setStringAsync } from 'expo-clipboard';
import { i18n } from './i18n';
import { toast } from './toast';

export async function copyText(text) {
  const copied = await setStringAsync(text).catch(() => false);
  toast(i18n.t(copied ? 'copied' : 'copyFailed'));
}
