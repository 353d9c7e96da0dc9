import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { SharedLibraryView } from '../../features/sharing/SharedLibraryView';
import type { RootStackParams } from '../../navigation/params';

export function SharedLibraryScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'SharedLibrary'>) {
  const { token } = route.params;
  // Opening a second link changes the params of this screen without remounting it.
  return <SharedLibraryView key={token} token={token} />;
}
