import { BackHandler } from 'react-native';

/** Takes over Android's back button. The newest listener wins. */
export function listenForBack(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
