import { StyleSheet, type TextStyle } from 'react-native';

/** Builds each variant of a style once, for the parts that a screen draws by the hundred. */
export function styleCache<Variant extends unknown[]>(build: (...variant: Variant) => TextStyle) {
  const built = new Map<string, TextStyle>();
  return (...variant: Variant): TextStyle => {
    const key = variant.join();
    const style = built.get(key) ?? StyleSheet.create({ style: build(...variant) }).style;
    built.set(key, style);
    return style;
  };
}
