import { createClient } from 'npm:@supabase/supabase-js@2.109.0';

const projectUrl = Deno.env.get('SUPABASE_URL');

/** Every key that makes its holder an operator, the older service role key last. */
export const secretKeys = [
  ...Object.values(JSON.parse(Deno.env.get('SUPABASE_SECRET_KEYS') ?? '{}')),
  Deno.env.get('SUPABASE_SERVICE_ROLE_KEY'),
].filter(Boolean);

export const operator = createClient(projectUrl, secretKeys[0], {
  auth: { persistSession: false, autoRefreshToken: false },
});

export async function rpc(name, parameters) {
  const { data } = await operator.rpc(name, parameters).throwOnError();
  return data;
}

export async function callFunction(name) {
  const response = await fetch(`${projectUrl}/functions/v1/${name}`, {
    method: 'POST',
    headers: { apikey: secretKeys[0] },
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`${name} answered ${response.status}`);
}
