import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { Text } from '#mobile/components';
import { deviceRegion, i18n } from '#mobile/platform/i18n';
import { toast } from '#mobile/platform/toast';
import { withLinks } from './text-links.js';

export const linkedParts = (text) => withLinks(text, deviceRegion());

const opening = (href) =>
  Platform.OS === 'web'
    ? {
        href,
        hrefAttrs: { rel: 'noopener noreferrer', ...(/^http/i.test(href) && { target: '_blank' }) },
      }
    : { onPress: () => Linking.openURL(href).catch(() => toast(i18n.t('chat:linkFailed'))) };

/** A user's words, from `linkedParts`. A link always shows the address that it leads to. */
export function LinkedText({ parts, tone, ...props }) {
  return (
    <Text tone={tone} {...props}>
      {parts.map(({ text, href }, position) =>
        href ? (
          <Text key={position} role="link" tone={tone} className="underline" {...opening(href)}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
