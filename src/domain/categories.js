export const CATEGORY_LABELS = {
  course: 'Course',
  event: 'Event',
  internship: 'Internship',
  grant: 'Grant',
  olympiad: 'Olympiad',
  scholarship: 'Scholarship',
};

export const CATEGORIES = Object.keys(CATEGORY_LABELS);
