import { requireMember } from '../_shared/callers.js';
import { servePost } from '../_shared/http.js';
import { operator } from '../_shared/project.js';

servePost(async (request) => {
  const { error } = await operator.auth.admin.deleteUser(await requireMember(request));
  // Not found means that a second tap got there first.
  if (error && error.status !== 404) throw error;
  return { deleted: true };
});
