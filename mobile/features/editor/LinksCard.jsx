import { useTranslation } from 'react-i18next';
import { socialLinkInput } from '#rules/input/professional.js';
import { limits } from '#rules/limits.js';
import { linkIcon, linkKinds, linkText, networkName, normalizeLink } from '#rules/links.js';
import { Button, Sheet } from '#mobile/components';
import { FormField } from '#mobile/components/TextField';
import { useZodForm } from '#mobile/hooks/useZodForm';
import { deviceRegion, i18n } from '#mobile/platform/i18n';
import { Choices } from './Choices';
import { ListCard } from './ListCard';

const kindName = (kind) => networkName(kind) ?? i18n.t(`editor:links.kinds.${kind}`);

function LinkSheet({ item, onDone, onClose }) {
  const { t } = useTranslation('editor');
  const defaultValues = {
    kind: item?.kind ?? 'website',
    url: item?.url.replace(/^tel:/, '') ?? '',
  };
  const form = useZodForm(socialLinkInput, { defaultValues });
  const { kind, url } = form.watch();
  const wording = networkName(kind) ? 'network' : kind;

  function finish() {
    // Only the device knows which country a number without its code belongs to.
    form.setValue('url', normalizeLink(kind, url, deviceRegion()) ?? url);
    return form.submit(onDone)();
  }

  function chooseKind(value) {
    form.setValue('kind', value, { shouldDirty: true });
    form.clearErrors();
  }

  return (
    <Sheet
      title={t(item ? 'links.edit' : 'links.add')}
      dirty={form.formState.isDirty && url !== ''}
      onClose={onClose}
      footer={<Button title={t('common:done')} onPress={finish} />}
    >
      <Choices
        label={t('links.kind')}
        options={linkKinds.map((value) => ({
          value,
          title: kindName(value),
          icon: linkIcon(value),
        }))}
        value={kind}
        onChange={chooseKind}
      />
      <FormField
        control={form.control}
        name="url"
        label={t(`links.fields.${wording}`)}
        hint={t('links.public')}
        inputMode={kind === 'phone' ? 'tel' : 'url'}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={finish}
      />
    </Sheet>
  );
}

export function LinksCard({ form }) {
  const { t } = useTranslation('editor');
  return (
    <ListCard
      title={t('links.title')}
      emptyText={t('links.empty')}
      addTitle={t('links.add')}
      items={form.values.socialLinks}
      max={limits.socialLinks}
      error={form.errors.socialLinks}
      describe={({ kind, url }) => ({
        icon: linkIcon(kind),
        title: kindName(kind),
        text: linkText(url),
      })}
      ItemSheet={LinkSheet}
      onChange={(socialLinks) => form.change({ socialLinks })}
    />
  );
}
