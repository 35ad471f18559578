import { addYears } from 'date-fns/addYears';
import { localMidnight, toDay } from '../dates.js';

export const NO_DATES = { startDate: null, endDate: null, deadline: null };

export const aYearOn = (day) => day && toDay(addYears(localMidnight(day), 1));

export const datesAYearOn = ({ startDate, endDate, deadline }) => ({
  startDate: aYearOn(startDate),
  endDate: aYearOn(endDate),
  deadline: aYearOn(deadline),
});
