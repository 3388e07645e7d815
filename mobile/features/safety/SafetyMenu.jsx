import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, SettingsRow, Sheet } from '#mobile/components';
import { ReportSheet } from './ReportSheet';
import { useBlock } from './useBlock';

/**
 * Reports `person`, their photo or their `content`, which is `{ kind, id }`, or blocks them.
 * `children` are further rows, above these.
 */
export function SafetyMenu({ person, content, title, onBlocked, onClose, children }) {
  const { t } = useTranslation('safety');
  const { block } = useBlock();
  const [reporting, setReporting] = useState(null);
  const name = person.displayName;
  const photoId = person.photoUrl?.match(/\/media\/([^/]+)/)[1];
  const choices = [
    content && { target: content, title: t(`report.title.${content.kind}`) },
    photoId && { target: { kind: 'photo', id: photoId }, title: t('report.theirPhoto') },
    {
      target: { kind: 'person', id: person.id },
      title: t('report.person', { name }),
      text: t('report.personText'),
    },
  ].filter(Boolean);

  async function blockAndClose() {
    if (!(await block(person))) return;
    onClose();
    onBlocked?.();
  }

  return (
    <Sheet title={title ?? name} onClose={onClose}>
      <View>
        {children}
        {choices.map(({ target, ...wording }) => (
          <SettingsRow
            key={target.kind}
            flat
            icon="flag"
            onPress={() => setReporting(target)}
            {...wording}
          />
        ))}
        <SettingsRow
          flat
          danger
          icon="ban"
          title={t('block.person', { name })}
          onPress={blockAndClose}
        />
      </View>
      <ReportSheet target={reporting} onClose={onClose} />
    </Sheet>
  );
}

/** Opens a `SafetyMenu`. `rows(close)` gives its further rows, and `look` goes to the button. */
export function SafetyButton({ rows, look, ...menu }) {
  const { t } = useTranslation('safety');
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('options', { name: menu.person.displayName })}
        onPress={() => setOpen(true)}
        {...look}
      />
      {open && (
        <SafetyMenu {...menu} onClose={close}>
          {rows?.(close)}
        </SafetyMenu>
      )}
    </>
  );
}
