// Forms with unsaved changes, kept in their editor's own folder by the id in their route.
import { useQuery } from '@tanstack/react-query';
import { isFlag, isText, listOf, orNull, shaped } from '../../../domain/shapes';
import { DiskService } from '../../../services/device/DiskService';
import { queryClient } from '../../app/queryClient';

// Ten times the longest field's limit. A paste of megabytes must not cost the rest of the form.
const LONGEST_KEPT = 50_000;
const TEXT_FIELDS = [
  'title',
  'category',
  'description',
  'organizer',
  'startDate',
  'endDate',
  'deadline',
];

const isUnsavedForm = shaped({
  id: isText,
  version: orNull(isText),
  ownContent: listOf(isText),
  values: shaped({
    ...Object.fromEntries(TEXT_FIELDS.map((name) => [name, isText])),
    rolling: isFlag,
    links: listOf(shaped({ label: isText, url: isText })),
  }),
});

const unsavedFormsKey = (memberId) => ['unsavedForms', memberId];
const folderOf = (memberId) => DiskService.account(memberId).folder('forms');
const shorten = (name, value) => (isText(value) ? value.slice(0, LONGEST_KEPT) : value);

export const readUnsavedForm = (memberId, routeId) =>
  folderOf(memberId).read(routeId, isUnsavedForm);

export const keepUnsavedForm = (memberId, routeId, form) =>
  folderOf(memberId).write({ [routeId]: JSON.parse(JSON.stringify(form, shorten)) });

export async function forgetUnsavedForm(memberId, routeId) {
  // A failing disk must not hold the editor on the form. At worst the text is offered again.
  await folderOf(memberId)
    .write({ [routeId]: undefined })
    .catch(() => {});
  queryClient.invalidateQueries({ queryKey: unsavedFormsKey(memberId) });
}

async function listUnsavedForms(memberId) {
  const { names, get } = await folderOf(memberId).readMany();
  return names
    .map((routeId) => ({ routeId, title: get(routeId, isUnsavedForm)?.values.title }))
    .filter(({ title }) => isText(title));
}

/** The forms that a restart or a sign-out left behind, as `{ routeId, title }`. */
export const useUnsavedForms = (memberId) =>
  useQuery({ queryKey: unsavedFormsKey(memberId), queryFn: () => listUnsavedForms(memberId) })
    .data ?? [];
