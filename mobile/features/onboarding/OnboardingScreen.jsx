import { useState } from 'react';
import { CircleStep, HomeStep, NameStep, PhotoStep } from './steps';

const steps = [NameStep, PhotoStep, HomeStep, CircleStep];

export function OnboardingScreen() {
  const [index, setIndex] = useState(0);
  const [home, setHome] = useState(null);
  const CurrentStep = steps[index];
  const onBack = index > 0 ? () => setIndex(index - 1) : undefined;
  return (
    <CurrentStep
      position={{ number: index + 1, total: steps.length, onBack }}
      home={home}
      onHomeChange={setHome}
      onNext={() => setIndex(index + 1)}
    />
  );
}
