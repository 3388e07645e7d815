import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Badge, Card, Icon, Text } from '#mobile/components';
import { categoryName } from '#mobile/entities/category/category';
import { useReach } from '#mobile/entities/place/reach';
import { useDistanceText } from '#mobile/entities/place/useDistanceText';
import { useOpenProfile } from '#mobile/entities/professional/queries';
import { TrustLine } from '#mobile/entities/professional/TrustLine';
import { useSavedRow } from '#mobile/entities/saved/queries';
import { LatestQuote } from './LatestQuote';
import { ReferralRow, ReferralSummary } from './ReferralRow';
import { RowActions } from './RowActions';
import { RowFrame } from './RowFrame';

function Summary({ row: { professional, available } }) {
  const { t } = useTranslation('saved');
  const distanceText = useDistanceText();
  const reach = useReach(professional);
  const facts = [
    professional && categoryName(professional.category),
    available && reach && distanceText(reach.km),
  ].filter(Boolean);
  return (
    <>
      <Avatar name={professional?.displayName} photoUrl={professional?.photoUrl} size={60} square />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="name" numberOfLines={2} tone={available ? 'heading' : 'secondary'}>
          {professional?.displayName ?? t('unnamed')}
        </Text>
        {facts.length > 0 && <Text variant="secondary">{facts.join(' · ')}</Text>}
        {!available && (
          <Badge tone="secondary" icon="eye-off">
            {t('unavailable')}
          </Badge>
        )}
      </View>
    </>
  );
}

function ProfessionalRow({ row, ...frame }) {
  const openProfile = useOpenProfile();
  const { professional, available } = row;
  return (
    <RowFrame
      row={row}
      summary={<Summary row={row} />}
      onOpen={available ? () => openProfile(professional) : null}
      actions={available && <RowActions professional={professional} />}
      {...frame}
    >
      {available && <TrustLine professional={professional} />}
      {row.latestQuote && <LatestQuote quote={row.latestQuote} />}
    </RowFrame>
  );
}

const parts = {
  professional: { Row: ProfessionalRow, RowSummary: Summary },
  referral: { Row: ReferralRow, RowSummary: ReferralSummary },
};

export const SavedRow = memo(function SavedRow({ item, list, onEditNote, onSwiping }) {
  const row = useSavedRow(item.id) ?? item;
  const { Row } = parts[row.kind];
  return <Row row={row} list={list} onEditNote={() => onEditNote(item)} onSwiping={onSwiping} />;
});

export function PickableRow({ row, picked, onToggle }) {
  const { RowSummary } = parts[row.kind];
  return (
    <Card
      role="checkbox"
      aria-checked={picked}
      tinted={picked}
      padded={false}
      onPress={() => onToggle(row)}
      className="flex-row items-center gap-3 p-3"
    >
      <RowSummary row={row} />
      <Icon
        name={picked ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        tone={picked ? 'brand' : 'secondary'}
      />
    </Card>
  );
}
