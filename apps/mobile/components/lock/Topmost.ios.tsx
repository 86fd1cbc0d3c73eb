// Also above the share sheet and the print preview, which iOS presents inside the app's window.
export { FullWindowOverlay as Topmost } from 'react-native-screens';
