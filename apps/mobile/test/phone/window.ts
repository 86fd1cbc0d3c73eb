import { Dimensions } from 'react-native';

// The presets' window is 750 wide, which is a tablet's.
const phone = { ...Dimensions.get('window'), width: 390, height: 844 };
Dimensions.set({ window: phone, screen: phone });
