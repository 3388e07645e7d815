import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card } from '#mobile/components';
import { FriendsWords } from '#mobile/entities/professional/ProfessionalCard';
import { TrustLine } from '#mobile/entities/professional/TrustLine';
import { RankSheet } from './RankSheet';

/** Why to trust this professional, at a glance. Without `onRecommend` there is no such button. */
export function TrustCard({ professional, onRecommend }) {
  const { t } = useTranslation('profile');
  const [explaining, setExplaining] = useState(false);
  const { trustScore } = professional;
  return (
    <Card className="gap-3">
      <TrustLine leads professional={professional} />
      <FriendsWords professional={professional} lines={4} />
      {(trustScore > 0 || onRecommend) && (
        <View className="flex-row flex-wrap gap-2">
          {trustScore > 0 && (
            <Button
              small
              variant="grey"
              icon="shield-checkmark"
              title={t('rank.title')}
              className="grow"
              onPress={() => setExplaining(true)}
            />
          )}
          {onRecommend && (
            <Button
              small
              variant="tinted"
              icon="thumbs-up"
              title={t('recommend')}
              className="grow"
              onPress={onRecommend}
            />
          )}
        </View>
      )}
      {explaining && <RankSheet professional={professional} onClose={() => setExplaining(false)} />}
    </Card>
  );
}
