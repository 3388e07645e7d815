import { Share } from 'react-native';
import { copyText } from './clipboard';

/** Opens the share sheet, or copies the text where there is none, as in most desktop browsers. */
export async function shareText(message) {
  try {
    await Share.share({ message });
  } catch (error) {
    if (error.name !== 'AbortError') await copyText(message);
  }
}
