// The view, the text and the button of the kit and the chart, which a screen draws by the hundred.
export { Pressable as LeafPressable, Text as LeafText, View as LeafView } from 'react-native';
