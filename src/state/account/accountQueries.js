export { openNotices as openAccountQueries } from '../notices/storedNotices';
