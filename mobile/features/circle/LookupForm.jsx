import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIdentifier } from '#rules/identifier.js';
import { lookupInput } from '#rules/input/circle.js';
import { IdentifierForm } from '#mobile/features/sign-in/IdentifierForm';
import { api } from '#mobile/platform/api';
import { toast } from '#mobile/platform/toast';
import { refreshCircle } from './queries';

/** Sends a request to a phone number or e-mail address, and is then empty for the next. */
export function LookupForm({ onSent, ...props }) {
  const { t } = useTranslation('circle');
  const queryClient = useQueryClient();
  const [sentCount, setSentCount] = useState(0);

  async function lookUp(identifier) {
    const { connected } = await api.post('/connections/look-up', { identifier });
    refreshCircle(queryClient);
    setSentCount(sentCount + 1);
    onSent?.();
    toast(t(connected ? 'add.connected' : 'add.sent', { name: formatIdentifier(identifier) }));
  }

  return (
    <IdentifierForm
      key={sentCount}
      schema={lookupInput}
      label={t('add.identifier')}
      hint={t('add.hint')}
      action={t('add.send')}
      onSubmit={lookUp}
      {...props}
    />
  );
}
