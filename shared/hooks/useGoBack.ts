import { useNavigation } from '@react-navigation/native';

/** Returns a function that closes the screen, to Home when a link opened it with no history. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Tabs' }] });
  };
}
