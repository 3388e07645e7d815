import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Badge, Card, Icon, IconButton, Tappable, Text } from '#mobile/components';
import { categoryName } from '#mobile/entities/category/category';
import { useReach } from '#mobile/entities/place/reach';
import { useDistanceText } from '#mobile/entities/place/useDistanceText';
import { useOpenProfile } from '#mobile/entities/professional/queries';
import { TrustLine } from '#mobile/entities/professional/TrustLine';
import { useSavedRow } from '#mobile/entities/saved/queries';
import { useSavedActions } from '#mobile/entities/saved/useSavedActions';
import { Note, useNoteDraft } from './Note';
import { RowActions } from './RowActions';
import { SwipeToRemove } from './SwipeToRemove';

function Summary({ row: { professional, available }, name }) {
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
          {name}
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

export const SavedRow = memo(function SavedRow({ item, onEditNote, onSwiping }) {
  const { t } = useTranslation('saved');
  const openProfile = useOpenProfile();
  const { remove } = useSavedActions();
  const row = useSavedRow(item.id) ?? item;
  const { id, professional, available, unsent } = row;
  const name = professional?.displayName ?? t('unnamed');
  const editing = useNoteDraft(id)[0] !== null;
  const summary = <Summary row={row} name={name} />;
  const summaryStyle = 'flex-1 flex-row items-center gap-3';

  return (
    <SwipeToRemove id={id} disabled={editing} onRemove={() => remove(row)} onSwiping={onSwiping}>
      <Card role="group" aria-label={name} padded={false} className="gap-3 p-3">
        <View className="flex-row items-start">
          {available ? (
            <Tappable onPress={() => openProfile(professional)} className={summaryStyle}>
              {summary}
            </Tappable>
          ) : (
            <View className={summaryStyle}>{summary}</View>
          )}
          <IconButton
            icon="trash-outline"
            variant="plain"
            tone="secondary"
            label={t('removeName', { name })}
            onPress={() => remove(row)}
          />
        </View>
        {available && <TrustLine professional={professional} />}
        <Note row={row} name={name} onEdit={() => onEditNote(item)} />
        {unsent && (
          <View className="flex-row items-center gap-1">
            <Icon name="time-outline" size={14} />
            <Text variant="caption">{t('unsent')}</Text>
          </View>
        )}
        {available && !editing && <RowActions professional={professional} />}
      </Card>
    </SwipeToRemove>
  );
});

export function PickableRow({ row, picked, onToggle }) {
  const name = row.professional.displayName;
  return (
    <Card
      role="checkbox"
      aria-checked={picked}
      tinted={picked}
      padded={false}
      onPress={() => onToggle(row)}
      className="flex-row items-center gap-3 p-3"
    >
      <Summary row={row} name={name} />
      <Icon
        name={picked ? 'checkmark-circle' : 'ellipse-outline'}
        size={28}
        tone={picked ? 'brand' : 'secondary'}
      />
    </Card>
  );
}
