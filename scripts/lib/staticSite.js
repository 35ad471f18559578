import { cpSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const [PACKAGE_ASSETS, RENAMED_ASSETS] = ['assets/node_modules', 'assets/packages'];

/** Copies a web export to `target`, in a form that any static host serves whole. */
export function writeStaticSite(exported, target) {
  const at = (name) => path.join(target, name);
  rmSync(target, { recursive: true, force: true });
  cpSync(exported, target, { recursive: true });

  // Git and several hosts' upload tools skip a folder named node_modules, and the fonts with it.
  renameSync(at(PACKAGE_ASSETS), at(RENAMED_ASSETS));
  for (const name of readdirSync(target, { recursive: true })) {
    if (!/\.(js|css|html)$/.test(name)) continue;
    writeFileSync(
      at(name),
      readFileSync(at(name), 'utf8').replaceAll(PACKAGE_ASSETS, RENAMED_ASSETS),
    );
  }

  // A deep link is a path that the host does not know.
  cpSync(at('index.html'), at('404.html'));
  // GitHub Pages would otherwise hide _expo/.
  writeFileSync(at('.nojekyll'), '');
}
