// What the device stored is checked before use: a damaged value reads as absent.
import { CATEGORIES } from '../categories.js';

const isText = (value) => typeof value === 'string';
const isOptionalDay = (value) => value === null || /^\d{4}-\d\d-\d\d$/.test(value);
const isListOf = (isEntry) => (value) => Array.isArray(value) && value.every(isEntry);
const isLinkList = isListOf((link) => isText(link?.label) && isText(link.url));

export const isItem = (item) =>
  [item?.id, item?.title, item?.description].every(isText) &&
  CATEGORIES.includes(item.category) &&
  [item.deadline, item.startDate, item.endDate].every(isOptionalDay) &&
  isLinkList(item.links);

const isNotice = (notice) =>
  isText(notice?.id) && Date.parse(notice.createdAt) > 0 && (!notice.item || isItem(notice.item));

export const isItemList = isListOf(isItem);
export const isChange = (change) => typeof change?.saved === 'boolean' && isItem(change.item);
export const isMember = (member) => isText(member?.id) && isText(member.email);
export const isProfile = (profile) =>
  isText(profile?.displayName) && Array.isArray(profile.categories);
export const isNoticeList = isListOf(isNotice);
export const isReadList = isListOf((read) => isText(read?.opportunityId));
export const isPushReceipt = (receipt) => isText(receipt?.id) && isText(receipt.token);
