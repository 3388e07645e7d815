import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPrice } from '#rules/money.js';
import { Button, SettingsRow, Sheet } from '#mobile/components';
import { CallButton } from '#mobile/entities/professional/CallButton';
import { useOpenConversation } from '#mobile/features/chat/useOpenConversation';
import { AskForRecommendation } from '#mobile/features/recommendations/AskForRecommendation';
import { currentLocale } from '#mobile/platform/i18n';

/** Message, Call and Request quote. `services` is missing until the whole profile has loaded. */
export function ContactActions({ professional }) {
  const { services } = professional;
  const { t } = useTranslation('profile');
  const { open, opening } = useOpenConversation();
  const [choosing, setChoosing] = useState(false);

  function requestQuote({ name }) {
    setChoosing(false);
    open({ professional, draft: t('quoteRequest.draft', { service: name }) });
  }

  return (
    <>
      <Button
        icon="chatbubble"
        title={t('message')}
        loading={opening}
        className="min-w-28 grow"
        onPress={() => open({ professional })}
      />
      <CallButton labelled variant="tinted" professional={professional} className="min-w-28 grow" />
      <Button
        variant="outlined"
        icon="receipt"
        title={t('quoteRequest.action')}
        className="grow"
        disabled={!services}
        onPress={() => (services.length === 1 ? requestQuote(services[0]) : setChoosing(true))}
      />
      <Sheet visible={choosing} title={t('quoteRequest.title')} onClose={() => setChoosing(false)}>
        {services?.map((service, position) => (
          <SettingsRow
            key={position}
            flat
            icon="pricetag"
            title={service.name}
            text={formatPrice(service, currentLocale())}
            onPress={() => requestQuote(service)}
          />
        ))}
      </Sheet>
    </>
  );
}

export function OwnerActions({ professional: { slug, published } }) {
  const { t } = useTranslation('profile');
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        icon="create"
        title={t('edit')}
        className="grow"
        onPress={() => router.push('/my-profile')}
      />
      {published && (
        <Button
          variant="outlined"
          icon="qr-code"
          title={t('askClients')}
          className="grow"
          onPress={() => setAsking(true)}
        />
      )}
      {asking && <AskForRecommendation slug={slug} onClose={() => setAsking(false)} />}
    </>
  );
}
