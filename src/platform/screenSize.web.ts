// In a browser the safe-area frame does not follow a resize.
export { useWindowDimensions as useScreenSize } from 'react-native';
