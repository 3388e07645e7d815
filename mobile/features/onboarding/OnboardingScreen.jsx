import { useArrival } from '#mobile/entities/link/arrival';
import { useOnboardingProgress } from '#mobile/hooks/useOnboardingProgress';
import { CircleStep, HomeStep, NameStep, PhotoStep } from './steps';
import { TrustedStep } from './TrustedStep';

const firstSteps = [NameStep, PhotoStep, HomeStep, CircleStep];

export function OnboardingScreen() {
  const [progress, setProgress] = useOnboardingProgress();
  const { data: arrival, isPending } = useArrival();
  if (isPending) return null;

  // Someone who came to claim, recommend or answer gets to that without another question.
  const hasErrand = arrival && arrival.kind !== 'invite';
  const steps = hasErrand ? firstSteps : [...firstSteps, TrustedStep];
  const { home = null } = progress ?? {};
  const index = Math.min(progress?.index ?? 0, steps.length - 1);
  const isLast = index === steps.length - 1;
  const goTo = (step) => setProgress({ index: step, home });
  const CurrentStep = steps[index];
  return (
    <CurrentStep
      position={{
        number: index + 1,
        total: steps.length,
        onBack: index > 0 ? () => goTo(index - 1) : undefined,
      }}
      isLast={isLast}
      suggestedName={arrival?.name}
      home={home}
      onHomeChange={(place) => setProgress({ index, home: place })}
      onNext={() => (isLast ? setProgress(null) : goTo(index + 1))}
    />
  );
}
