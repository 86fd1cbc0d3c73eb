import { useLocalSearchParams } from 'expo-router';
import { GroupDetail } from '@/components/groups/GroupDetail';
import { LoadedScreen } from '@/components/ui/Loaded';
import { useGroup } from '@/store/groups/groups';

export default function GroupScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LoadedScreen from={useGroup(id)}>{(group) => <GroupDetail group={group} />}</LoadedScreen>;
}
