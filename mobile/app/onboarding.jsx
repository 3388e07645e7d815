import { Screen } from '../components';

export default function Route() {
  return <Screen title="onboarding" />;
}
