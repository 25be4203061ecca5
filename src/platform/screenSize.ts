export { useSafeAreaFrame as useScreenSize } from 'react-native-safe-area-context';
