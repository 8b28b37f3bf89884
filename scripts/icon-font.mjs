// Cuts Ionicons down to the icons that the app names, into assets/fonts. Run it after naming a new one.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

import subsetFont from 'subset-font';

const IONICONS = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons';
const glyphs = JSON.parse(readFileSync(`${IONICONS}/glyphmaps/Ionicons.json`, 'utf8'));

const source = readdirSync('app', { recursive: true })
  .filter((file) => /^(Components|Routes|Screens).*\.tsx?$/.test(file))
  .map((file) => readFileSync(`app/${file}`, 'utf8'))
  .join();
const used = Object.entries(glyphs).filter(([name]) => new RegExp(`['"]${name}['"]`).test(source));

const characters = String.fromCodePoint(...used.map(([, code]) => code));
const font = await subsetFont(readFileSync(`${IONICONS}/Fonts/Ionicons.ttf`), characters);
writeFileSync('assets/fonts/Icons.ttf', font);
writeFileSync('assets/fonts/icons.json', `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`);
