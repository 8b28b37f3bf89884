/** `dark` and `light` are the tints for text in each theme. */
export const SWATCHES = [
  { name: 'Red', colour: '#FD4E43', dark: '#FF8E80', light: '#CF1518' },
  { name: 'Orange', colour: '#DF7805', dark: '#FF9A47', light: '#A35600' },
  { name: 'Gold', colour: '#A28D0A', dark: '#C8B344', light: '#7A6A00' },
  { name: 'Green', colour: '#0AA804', dark: '#44CA3D', light: '#037B00' },
  { name: 'Teal', colour: '#07A496', dark: '#45C6B7', light: '#00776C' },
  { name: 'Blue', colour: '#119DDC', dark: '#44BDFE', light: '#0071A0' },
  { name: 'Indigo', colour: '#7C81E9', dark: '#A4ACFF', light: '#5D5FC3' },
  { name: 'Purple', colour: '#DA4FFB', dark: '#E88DFF', light: '#AF12CF' },
  { name: 'Pink', colour: '#FF3F92', dark: '#FF87B0', light: '#CA006B' },
  { name: 'Grey', colour: '#8B8B8D', dark: '#B3B3B5', light: '#6A6A6C' },
] as const;

export const DEFAULT_COLOUR = SWATCHES[6].colour;

export const swatchOf = (colour: string) => SWATCHES.find((swatch) => swatch.colour === colour);

/** The name it was given, or else its swatch's. An imported colour goes by its hex code. */
export const colourName = (colour: string, givenNames: Record<string, string>): string =>
  givenNames[colour] ?? swatchOf(colour)?.name ?? colour;

const rankOf = (colour: string) => {
  const index = SWATCHES.findIndex((swatch) => swatch.colour === colour);
  return index < 0 ? SWATCHES.length : index;
};

export const inSwatchOrder = (a: string, b: string): number => rankOf(a) - rankOf(b);
