import { Missing } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundScreen() {
  return (
    <Screen>
      <Missing />
    </Screen>
  );
}
