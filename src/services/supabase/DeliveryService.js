import { isFlag, shaped } from '../../domain/shapes';
import { callAsMember, invokeAsMember } from './connection/api';

const isAudience = shaped({ subscribers: Number.isInteger, savers: Number.isInteger });

export const DeliveryService = {
  /** Tells members of an editor's changes now. It never rejects: the schedule would do it anyway. */
  start: (editorId) =>
    invokeAsMember(editorId, 'start-delivery', {}, { expect: shaped({ started: isFlag }) }).catch(
      () => {},
    ),

  /** Gives `{ subscribers, savers, saversOfOpen, saversByItem }`. */
  countAudience: (editorId, { ids, categories }) =>
    callAsMember(
      editorId,
      (client) => client.rpc('count_audience', { p_ids: ids, p_categories: categories }),
      { expect: isAudience },
    ),
};
