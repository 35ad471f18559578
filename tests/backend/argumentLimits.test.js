import { readdirSync, readFileSync } from 'node:fs';
import { createMember, operator, sql } from '../support/backend.js';

// Dates, ids, numbers, flags and enums have a size of their own. Any other type must be named here.
const TOO_BIG = {
  text: 'a'.repeat(100_000),
  jsonb: Array(20_000).fill({}),
  list: Array(20_000).fill(null),
};

// The schema may also hold functions that are not this project's.
const OUR_NAMES = readdirSync('supabase/migrations').flatMap(
  (file) =>
    readFileSync(`supabase/migrations/${file}`, 'utf8').match(/(?<=function public\.)\w+/g) ?? [],
);

const FUNCTIONS = `
  select proname as name, has_function_privilege('authenticated', proc.oid, 'execute') as "forMembers",
    json_agg(json_build_object(
      'name', argument.name,
      'type', case when typcategory = 'A' then 'list' else typname end,
      'grows', typlen < 0
    )) as parameters
  from pg_proc proc, unnest(proargtypes::oid[], proargnames) argument (type, name)
  join pg_type on pg_type.oid = argument.type
  where pronamespace = 'public'::regnamespace and proname = any ($1)
  group by proc.oid`;

test('every argument of every function that the API exposes is refused over a stated limit', async () => {
  const editor = await createMember({ editor: true });
  const answers = [];
  for (const { name, forMembers, parameters } of await sql(FUNCTIONS, [OUR_NAMES])) {
    const client = forMembers ? editor.client : operator;
    const others = Object.fromEntries(
      parameters.map((other) => [other.name, other.type === 'uuid' ? editor.id : null]),
    );
    for (const tried of parameters.filter(({ grows }) => grows)) {
      const { error } = await client.rpc(name, { ...others, [tried.name]: TOO_BIG[tried.type] });
      answers.push(`${name}(${tried.name}): ${error?.message}`);
    }
  }
  expect(answers).toContain('feed_page(p_search): The search is over the limit of 140.');
  expect(answers.filter((answer) => !/(limit of|up to) \d+/.test(answer))).toEqual([]);
});
