import * as Linking from 'expo-linking';
import { i18n } from './i18n';
import { toast } from './toast';

/** Opens the dialler. A device that has none shows the number. */
export const call = (number) =>
  Linking.openURL(`tel:${number}`).catch(() => toast(i18n.t('saved:callFailed', { number })));
