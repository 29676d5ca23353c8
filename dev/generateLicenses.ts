// Writes assets/licenses.json, which Settings shows. Run it with `npm run generate:licenses`.
import { readFileSync, writeFileSync } from 'node:fs';

/** Joins the hard-wrapped lines of each paragraph, so that the text reflows on a phone. */
function readLicenseText(packageFilePath: string): string {
  return readFileSync(`node_modules/${packageFilePath}`, 'utf8')
    .replace(/-{3,}/g, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

const licenses = [
  {
    title: 'Lexend',
    licenseName: 'SIL Open Font License 1.1',
    text: readLicenseText('@expo-google-fonts/lexend/LICENSE_FONT'),
  },
  {
    title: 'MathJax TeX',
    licenseName: 'Apache License 2.0',
    // The font's package declares Apache-2.0 without its text. TypeScript ships the generic text.
    text: `Copyright The MathJax Consortium\n\n${readLicenseText('typescript/LICENSE.txt')}`,
  },
  {
    title: 'Lucide',
    licenseName: 'ISC License',
    text: readLicenseText('lucide-react-native/LICENSE'),
  },
];

writeFileSync('assets/licenses.json', `${JSON.stringify(licenses, null, 2)}\n`);
