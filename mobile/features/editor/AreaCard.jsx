import { useTranslation } from 'react-i18next';
import { Notice, SwitchRow } from '#mobile/components';
import { toKm } from '#rules/units.js';
import { localUnit, useDistanceText } from '#mobile/entities/place/useDistanceText';
import { PlaceField } from '#mobile/features/places/PlaceField';
import { Choices } from './Choices';
import { EditorCard } from './EditorCard';
import { isExact } from './form-values';

const radiusSteps = { km: [2, 5, 10, 15, 25, 40, 60, 100], mi: [1, 3, 5, 10, 15, 25, 40, 60] };

function useRadiusOptions(current) {
  const distanceText = useDistanceText();
  const unit = localUnit();
  const others = radiusSteps[unit]
    .map((step) => toKm(step, unit))
    .filter((km) => distanceText(km) !== distanceText(current));
  return [current, ...others]
    .sort((a, b) => a - b)
    .map((km) => ({ value: km, title: distanceText(km) }));
}

export function AreaCard({ form }) {
  const { t } = useTranslation('editor');
  const { lat, lng, areaLabel, radiusKm, exactAddress } = form.values;
  const radiusOptions = useRadiusOptions(radiusKm);
  return (
    <EditorCard title={t('area.title')}>
      <PlaceField
        label={t('area.address')}
        value={{ lat, lng, label: areaLabel }}
        error={form.errors.areaLabel}
        onChange={({ label, ...point }) => form.change({ ...point, areaLabel: label })}
      />
      <SwitchRow
        title={t('area.exact')}
        text={t(exactAddress ? 'area.exactOn' : 'area.exactOff')}
        value={exactAddress}
        onChange={(value) => form.change({ exactAddress: value })}
      />
      {exactAddress && !isExact(form.values) && <Notice text={t('area.pickExact')} />}
      <Choices
        label={t('area.radius')}
        options={radiusOptions}
        value={radiusKm}
        onChange={(value) => form.change({ radiusKm: value })}
      />
    </EditorCard>
  );
}
