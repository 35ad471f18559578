import { readFileSync } from 'node:fs';
import { parse } from 'smol-toml';

const { template } = parse(readFileSync('supabase/config.toml', 'utf8')).auth.email;

test.each(['confirmation', 'magic_link', 'recovery'])(
  'the %s mail carries the code and no link',
  (name) => {
    const html = readFileSync(template[name].content_path, 'utf8');
    expect(html).toContain('{{ .Token }}');
    expect(html).not.toMatch(/href|ConfirmationURL/);
  },
);
