// The view and the text of the kit and the chart, which a screen draws by the hundred.
export { Text as LeafText, View as LeafView } from 'react-native';
