import { useTranslation } from 'react-i18next';
import { socialLinkInput } from '#rules/input/professional.js';
import { limits } from '#rules/limits.js';
import { linkIcon, linkKinds, linkText, networkName, normalizeLink } from '#rules/links.js';
import { isPhoneLink } from '#rules/public-number.js';
import { Button, Sheet } from '#mobile/components';
import { FormField } from '#mobile/components/TextField';
import { useZodForm } from '#mobile/hooks/useZodForm';
import { deviceRegion, i18n } from '#mobile/platform/i18n';
import { Choices } from './Choices';
import { ListCard } from './ListCard';

const kindName = (kind) => networkName(kind) ?? i18n.t(`editor:links.kinds.${kind}`);

const webKinds = linkKinds.filter((kind) => !isPhoneLink({ kind }));

function LinkSheet({ item, firstKind = 'website', onDone, onClose }) {
  const { t } = useTranslation('editor');
  const defaultValues = {
    kind: item?.kind ?? firstKind,
    url: item?.url.replace(/^tel:/, '') ?? '',
  };
  const form = useZodForm(socialLinkInput, { defaultValues });
  const { kind, url } = form.watch();
  const isPhone = isPhoneLink({ kind });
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
      title={t(isPhone ? 'number.title' : item ? 'links.edit' : 'links.add')}
      dirty={form.formState.isDirty && url !== ''}
      onClose={onClose}
      footer={<Button title={t('common:done')} onPress={finish} />}
    >
      {!isPhone && (
        <Choices
          label={t('links.kind')}
          options={webKinds.map((value) => ({
            value,
            title: kindName(value),
            icon: linkIcon(value),
          }))}
          value={kind}
          onChange={chooseKind}
        />
      )}
      <FormField
        control={form.control}
        name="url"
        label={t(`links.fields.${wording}`)}
        hint={t('links.public')}
        inputMode={isPhone ? 'tel' : 'url'}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={finish}
      />
    </Sheet>
  );
}

const NumberSheet = (props) => <LinkSheet firstKind="phone" {...props} />;

const describe = ({ kind, url }) => ({
  icon: linkIcon(kind),
  title: kindName(kind),
  text: linkText(url),
});

// The public number is stored as one of the links, and counts towards their limit.
function partsOf({ values: { socialLinks } }) {
  return {
    numbers: socialLinks.filter(isPhoneLink),
    links: socialLinks.filter((link) => !isPhoneLink(link)),
  };
}

/** Asks for the number behind Call. It starts empty, whatever number the user signs in with. */
export function NumberCard({ form }) {
  const { t } = useTranslation('editor');
  const { numbers, links } = partsOf(form);
  return (
    <ListCard
      title={t('number.title')}
      emptyText={t('number.empty')}
      addTitle={t('number.add')}
      items={numbers}
      max={1}
      counted={false}
      describe={describe}
      ItemSheet={NumberSheet}
      onChange={(changed) => form.change({ socialLinks: [...links, ...changed] })}
    />
  );
}

export function LinksCard({ form }) {
  const { t } = useTranslation('editor');
  const { numbers, links } = partsOf(form);
  return (
    <ListCard
      title={t('links.title')}
      emptyText={t('links.empty')}
      addTitle={t('links.add')}
      items={links}
      max={limits.socialLinks - numbers.length}
      error={form.errors.socialLinks}
      describe={describe}
      ItemSheet={LinkSheet}
      onChange={(changed) => form.change({ socialLinks: [...changed, ...numbers] })}
    />
  );
}
