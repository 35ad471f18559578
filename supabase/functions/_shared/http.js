import { corsHeaders } from 'npm:@supabase/supabase-js@2.109.0/cors';

/** An answer meant for the caller, in plain words. */
export class HttpError extends Error {
  constructor(status, message, code) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

const reply = (status, body) => Response.json(body, { status, headers: corsHeaders });

/** Serves POST requests with what `handle` returns, as JSON. */
export function servePost(handle) {
  Deno.serve(async (request) => {
    if (request.method === 'OPTIONS') return new Response('ok', { headers: corsHeaders });
    if (request.method !== 'POST') return reply(405, { error: 'Use POST.' });
    try {
      return reply(200, await handle(request));
    } catch (error) {
      if (error instanceof HttpError) {
        return reply(error.status, { error: error.message, code: error.code });
      }
      console.error(error);
      return reply(500, { error: 'Something went wrong on our side. Try again.' });
    }
  });
}
