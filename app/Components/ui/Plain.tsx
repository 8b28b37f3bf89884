// For parts that are drawn by the hundred. A browser gets cheaper ones from Plain.web.tsx.
export { AppPressable as PlainButton } from './AppPressable';
export { Text as PlainText, View as PlainView } from 'react-native';
