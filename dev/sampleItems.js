import { subHours } from 'date-fns/subHours';
import { shiftDay } from '../src/domain/dates.js';
import { SAMPLES } from './samples.js';
import { stableId } from './stableId.js';

const HOURS_BETWEEN_POSTS = 9;

const idOf = ({ title, organizer }) => stableId(`${title} by ${organizer}`);

export const SAVED_SAMPLE_IDS = SAMPLES.filter(({ saved }) => saved).map(idOf);

export function sampleItems(today) {
  const dayAt = (days) => (days === undefined ? null : shiftDay(today, days));

  return SAMPLES.map((sample, index) => {
    const { title, category, description, organizer, days, status = 'published' } = sample;
    const id = idOf(sample);
    const postedAt = subHours(new Date(), 1 + index * HOURS_BETWEEN_POSTS).toISOString();
    return {
      id,
      title,
      category,
      description,
      organizer,
      startDate: dayAt(days.start),
      endDate: dayAt(days.end),
      deadline: dayAt(days.deadline),
      rolling: sample.rolling ?? false,
      status,
      publishedAt: status === 'draft' ? null : postedAt,
      updatedAt: postedAt,
      links: sample.links.map((label, position) => ({
        label,
        url: `https://example.org/?listing=${id.slice(0, 8)}&page=${position + 1}`,
      })),
    };
  });
}
