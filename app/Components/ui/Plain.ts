// For parts that are drawn by the hundred and take no touches. See Plain.web.tsx.
export { Text as PlainText, View as PlainView } from 'react-native';
