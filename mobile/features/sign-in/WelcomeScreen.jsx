import { useWindowDimensions, View } from 'react-native';
import { Facts, Screen, Wordmark } from '#mobile/components';
import { LanguageButton } from '#mobile/features/language/LanguageSheet';
import { useWide } from '#mobile/hooks/useWide';
import { CirclePicture } from './CirclePicture';
import { Pitch } from './Pitch';
import { SignInCards } from './SignInCards';
import { useSentTo } from './useSentTo';

const SHORT_SCREEN = 700;
const promises = { circle: 'people', verified: 'shield-checkmark', chat: 'chatbubbles' };

function Poster() {
  return (
    <View className="max-w-xl flex-1 overflow-hidden rounded-sheet bg-card">
      <View className="overflow-hidden bg-brand py-6">
        <CirclePicture scale={1.35} />
      </View>
      <View className="gap-4 p-6">
        <Facts prefix="sign-in:promises" icons={promises} />
      </View>
    </View>
  );
}

export function WelcomeScreen() {
  const wide = useWide();
  const roomy = useWindowDimensions().height > SHORT_SCREEN;
  const [sentTo, setSentTo] = useSentTo();
  return (
    <Screen scroll fullWidth={wide} title={<Wordmark />} actions={<LanguageButton />}>
      <View className={wide ? 'grow flex-row items-center justify-center gap-10 pb-12' : ''}>
        {wide && <Poster />}
        <View className={wide ? 'w-96 gap-3' : 'gap-3'}>
          {!sentTo && !wide && (
            <View className="overflow-hidden rounded-sheet bg-brand">
              <CirclePicture scale={roomy ? 1 : 0.8} />
            </View>
          )}
          {!sentTo && <Pitch />}
          <SignInCards sentTo={sentTo} onSentToChange={setSentTo} />
        </View>
      </View>
    </Screen>
  );
}
