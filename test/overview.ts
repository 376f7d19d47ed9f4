import { addDays } from 'date-fns/addDays';
import type { Overview } from '../src/types/api';
import { toCalendarDate } from '../src/utils/calendar-date';

const lastDay = new Date(2027, 0, 10);

/** Builds an overview whose days end on 10 January 2027, with one of `dailyCounts` each. */
export function buildOverview(
  overrides: Partial<Overview> = {},
  dailyCounts = [60, 72, 95, 64, 70, 18, 9],
): Overview {
  return {
    submittedCount: dailyCounts.reduce((sum, count) => sum + count),
    approvedCount: 1602,
    rejectedCount: 160,
    medianWaitSeconds: 2 * 3600,
    p90WaitSeconds: 9 * 3600,
    noticeCount: 5000,
    answeredCount: 4200,
    confirmedCount: 3900,
    confirmedShare: 0.78,
    requestsPerDay: dailyCounts.map((submittedCount, index) => ({
      date: toCalendarDate(addDays(lastDay, index + 1 - dailyCounts.length)),
      submittedCount,
    })),
    rejectionReasons: [
      { reason: 'invalid_document', rejectedCount: 80 },
      { reason: 'address_mismatch', rejectedCount: 48 },
      { reason: 'needs_more_info', rejectedCount: 32 },
    ],
    lowestAnswerRates: [
      {
        institutionId: 'water',
        name: 'City Water',
        category: 'utility',
        noticeCount: 212,
        answeredCount: 4,
      },
      {
        institutionId: 'council',
        name: 'Westmere Council Tax',
        category: 'government',
        noticeCount: 240,
        answeredCount: 96,
      },
    ],
    unlistedNames: [{ name: 'Alder Gym', requesterCount: 31 }],
    ...overrides,
  };
}

/** The figures of a period in which nothing was decided or sent. */
export const undecidedFigures: Partial<Overview> = {
  approvedCount: 0,
  rejectedCount: 0,
  medianWaitSeconds: null,
  p90WaitSeconds: null,
  noticeCount: 0,
  answeredCount: 0,
  confirmedCount: 0,
  confirmedShare: null,
  rejectionReasons: [],
  lowestAnswerRates: [],
  unlistedNames: [],
};
