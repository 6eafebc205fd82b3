import { readdir, TemporaryDirectoryPath, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

const pathOf = (name) => `${TemporaryDirectoryPath}/${name}`;

/** Offers a CSV to the system's share sheet, which can save or send it. */
export async function saveCsv(name, text) {
  await writeFile(pathOf(name), text, 'utf8');
  await Share.open({ url: `file://${pathOf(name)}`, type: 'text/csv', failOnCancel: false });
}

/** The app that takes a file may read it after the sheet has closed, so each stays until sign-out. */
export async function wipeCsvFiles() {
  const names = await readdir(TemporaryDirectoryPath).catch(() => []);
  await Promise.allSettled(
    names.filter((name) => name.endsWith('.csv')).map((name) => unlink(pathOf(name))),
  );
}
