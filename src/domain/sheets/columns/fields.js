/** What a column can be. A column that is none of them is left out. */
export const FIELDS = {
  title: { label: 'Title' },
  category: { label: 'Category' },
  organizer: { label: 'Organizer' },
  description: { label: 'Description' },
  detail: { label: 'Add to description', repeats: true },
  deadline: { label: 'Deadline', repeats: true },
  startDate: { label: 'Start date' },
  endDate: { label: 'End date' },
  rolling: { label: 'Rolling or not' },
  link: { label: 'Link', repeats: true },
  linkLabel: { label: 'Link label', repeats: true },
  id: { label: 'Foothold id' },
};

export const DATE_FIELDS = ['deadline', 'startDate', 'endDate'];

/** `fields` has one entry for each column. This gives the columns that are `field`. */
export const columnsOf = (fields, field) =>
  fields.flatMap((given, column) => (given === field ? [column] : []));

/** Gives a column its field, and takes the field from any other column that cannot share it. */
export const assignField = (fields, column, field) =>
  fields.map((given, index) => {
    if (index === column) return field;
    return given === field && !FIELDS[field]?.repeats ? null : given;
  });
