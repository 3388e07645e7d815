const wording = {
  en: {
    subject: 'Waiting for you on Goodword',
    message: ['1 message', 'messages'],
    quote: ['1 quote, or a reply to one', 'quotes, or replies to them'],
    ask: ['1 ask from your circle', 'asks from your circle'],
    answer: ['1 answer to your ask', 'answers to your asks'],
    stop: 'You get at most one of these an hour. Unsubscribe:',
  },
  de: {
    subject: 'Das wartet auf dich bei Goodword',
    message: ['1 Nachricht', 'Nachrichten'],
    quote: ['1 Angebot oder eine Antwort darauf', 'Angebote oder Antworten darauf'],
    ask: ['1 Frage aus deinem Kreis', 'Fragen aus deinem Kreis'],
    answer: ['1 Antwort auf deine Frage', 'Antworten auf deine Fragen'],
    stop: 'Du bekommst höchstens eine solche E-Mail pro Stunde. Abbestellen:',
  },
};

const screens = { message: 'chats', quote: 'chats', ask: 'asks', answer: 'asks' };

/** A mail that only counts what waits: it holds no name, text or category. */
export function letterFor({ publicUrl }, { address, language, token, waiting }) {
  const words = wording[language];
  const lines = Object.entries(screens).flatMap(([kind, screen]) => {
    const count = waiting.filter((one) => one === kind).length;
    const [one, many] = words[kind];
    return count > 0 ? `${count === 1 ? one : `${count} ${many}`}\n${publicUrl}/app/${screen}` : [];
  });
  const unsubscribeUrl = `${publicUrl}/unsubscribe/${token}`;
  return {
    to: address,
    subject: words.subject,
    text: [...lines, `${words.stop}\n${unsubscribeUrl}`].join('\n\n'),
    headers: {
      'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}
