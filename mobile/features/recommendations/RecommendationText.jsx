import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Text } from '#mobile/components';
import { formatDate } from '#mobile/platform/dates';

const evidenceIcons = { hired: 'checkmark', chatted: 'chatbubble', acceptedQuote: 'receipt' };

/** The words of a recommendation, with its service, date and evidence. */
export function RecommendationText({ recommendation }) {
  const { t } = useTranslation('recommendations');
  const { text, serviceName, createdAt, evidence, isViewer } = recommendation;
  return (
    <View className="gap-2">
      <Text>{text}</Text>
      <Text variant="caption">{`${serviceName} · ${formatDate(createdAt)}`}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        {Object.entries(evidenceIcons)
          .filter(([kind]) => evidence[kind])
          .map(([kind, icon]) => (
            <Badge key={kind} icon={icon} tone={kind === 'hired' ? 'secondary' : 'success'}>
              {t(`evidence.${kind}`, { context: isViewer ? 'own' : undefined })}
            </Badge>
          ))}
      </View>
    </View>
  );
}
